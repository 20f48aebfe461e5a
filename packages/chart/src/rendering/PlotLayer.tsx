import type { LayerProps } from './layerProps';

import Svg, { Path } from 'react-native-svg';

import { getPaneIndicators, getPaneTop, getPlotHeight } from '../layout/panes';
import { getLineName, getPriceLines } from '../scene/scene';
import { buildHorizontalLine, buildVerticalLine } from '../scene/shapes';
import { getLineColor, getPriceLineColor } from './colors';
import { ScenePath } from './ScenePath';

const VOLUME_OPACITY = 0.28;
const HISTOGRAM_OPACITY = 0.6;

export function PlotLayer({ colors, model, state: { crosshairScene, frame } }: LayerProps) {
  const { indicators, plotWidth } = model;
  const plotHeight = getPlotHeight(model);
  const dividers = [
    ...getPaneIndicators(indicators).map((_, index) => buildHorizontalLine(getPaneTop(model, index), plotWidth)),
    buildHorizontalLine(plotHeight - 0.5, plotWidth),
    buildVerticalLine(plotWidth - 0.5, plotHeight),
  ];

  return (
    <Svg height={plotHeight} width={plotWidth}>
      <ScenePath name="grid" scene={frame} stroke={colors.grid} />
      <Path d={dividers.join('')} stroke={colors.divider} />
      <ScenePath name="risingVolume" scene={frame} fill={colors.candleUp} opacity={VOLUME_OPACITY} />
      <ScenePath name="fallingVolume" scene={frame} fill={colors.candleDown} opacity={VOLUME_OPACITY} />
      <ScenePath name="risingCandles" scene={frame} fill={colors.candleUp} />
      <ScenePath name="fallingCandles" scene={frame} fill={colors.candleDown} />
      {indicators.flatMap((indicator) =>
        indicator.lines.map((line, lineIndex) => {
          const name = getLineName(indicator.id, lineIndex);
          const color = getLineColor(line, model, colors);
          const pathProps = {
            line: { stroke: color, strokeWidth: 1.25 },
            histogram: { fill: color, opacity: HISTOGRAM_OPACITY },
            dots: { fill: color },
          }[line.shape ?? 'line'];
          return <ScenePath key={name} name={name} scene={frame} {...pathProps} />;
        }),
      )}
      {getPriceLines(model).map((line) => (
        <ScenePath
          key={line.kind}
          name={line.kind}
          scene={frame}
          stroke={getPriceLineColor(line, model, colors)}
          strokeDasharray={line.kind === 'lastPrice' ? '1 3' : '6 3'}
        />
      ))}
      <ScenePath name="entryMarkers" scene={frame} fill={colors.accent} stroke={colors.background} />
      <ScenePath name="exitMarkers" scene={frame} fill={colors.textStrong} stroke={colors.background} />
      <ScenePath name="crosshair" scene={crosshairScene} stroke={colors.textMuted} strokeDasharray="4 4" />
    </Svg>
  );
}
