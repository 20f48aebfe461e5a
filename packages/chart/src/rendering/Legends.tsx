import type { ChartIndicator } from '../types';
import type { LayerProps } from './layerProps';

import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { getOverlayIndicators, getPaneIndicators, getPaneTop } from '../layout/panes';
import { getLineName } from '../scene/scene';
import { ChartText } from './ChartText';
import { getLineColor, getPriceLineColor } from './colors';

const CANDLE_FIELD_LABELS = { open: 'O', high: 'H', low: 'L', close: 'C', volume: 'V' };
const LEVEL_LABELS = { entry: 'Entry', stop: 'Stop-loss', target: 'Target' };

/** The rows above the plot: candle values, overlays and the names of the levels. */
export function PriceLegend({ colors, model, state }: LayerProps) {
  const overlays = getOverlayIndicators(model.indicators);
  return (
    <View>
      <View style={styles.row} testID="chart-legend">
        {Object.entries(CANDLE_FIELD_LABELS).map(([name, label]) => (
          <View key={name} style={styles.item}>
            <ChartText color={colors.textMuted}>{label}</ChartText>
            <LegendValue color={colors.textStrong} name={name} state={state} />
          </View>
        ))}
      </View>
      <View style={[styles.row, styles.wrapping]}>
        {overlays.map((overlay) => (
          <IndicatorLegend key={overlay.id} colors={colors} indicator={overlay} model={model} state={state} />
        ))}
      </View>
      <View style={styles.row}>
        {model.levels.map((level) => (
          <ChartText
            key={level.kind}
            color={getPriceLineColor(level, model, colors)}
          >{`– – ${LEVEL_LABELS[level.kind]}`}</ChartText>
        ))}
      </View>
    </View>
  );
}

export function PaneLegendLayer({ colors, model, state }: LayerProps) {
  return getPaneIndicators(model.indicators).map((indicator, paneIndex) => (
    <View key={indicator.id} style={[styles.row, styles.pane, { top: getPaneTop(model, paneIndex) }]}>
      <IndicatorLegend colors={colors} indicator={indicator} model={model} state={state} />
    </View>
  ));
}

function IndicatorLegend({ colors, indicator, model, state }: LayerProps & { indicator: ChartIndicator }) {
  return (
    <View style={[styles.item, styles.wrapping]}>
      <ChartText color={colors.textMuted}>{indicator.label}</ChartText>
      {indicator.lines.map((line, lineIndex) => (
        <LegendValue
          key={line.label}
          color={getLineColor(line, model, colors)}
          name={getLineName(indicator.id, lineIndex)}
          state={state}
        />
      ))}
    </View>
  );
}

interface LegendValueProps extends Pick<LayerProps, 'state'> {
  color: string;
  name: string;
}

function LegendValue({ color, name, state: { crosshairScene } }: LegendValueProps) {
  const text = useDerivedValue(() => crosshairScene.get().legend[name] ?? '');
  return <ChartText color={color}>{text}</ChartText>;
}

const styles = StyleSheet.create({
  item: { columnGap: 4, flexDirection: 'row' },
  pane: { position: 'absolute' },
  row: { columnGap: 8, flexDirection: 'row', overflow: 'hidden', paddingLeft: 16 },
  wrapping: { flexShrink: 1, flexWrap: 'wrap' },
});
