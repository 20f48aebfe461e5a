export type { Instrument } from './instrumentQueries';

export { InstrumentPicker } from './InstrumentPicker';
export { InstrumentSearch } from './InstrumentSearch';
export { InstrumentsField } from './InstrumentsField';
export { useRecentInstruments } from './useRecentInstruments';
