export { LiveChart } from './LiveChart';
export { getRefreshDelay } from './refreshDelay';
export { useChartData } from './useChartData';
