import { faBolt } from '@fortawesome/free-solid-svg-icons/faBolt';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';

import { Badge, createThemedStyles, Icon, RADIUS, Row, SPACING, Text, useColors } from '../../ui';

// Prices are percentages of the drawing's height. Each candle opens at the previous close.
const CLOSES = [16, 23, 19, 29, 36, 31, 42, 37, 28, 22, 30, 26, 35, 43, 39, 62, 58, 70, 79, 75, 88];
const LEVEL = 50;
const GRID_LEVELS = [10, 30, 70, 90];
const WICK_LENGTHS = [3, 5, 2, 4];

const CANDLES = CLOSES.slice(1).map((close, index) => ({ open: CLOSES[index], close }));
const BREAKOUT_INDEX = CANDLES.findIndex(({ close }) => close > LEVEL);
const SLOT_WIDTH = 100 / (CANDLES.length + 2);
const BODY_WIDTH = 0.6 * SLOT_WIDTH;

const getCenterX = (index: number) => (index + 1.5) * SLOT_WIDTH;
const getY = (price: number) => `${100 - price}%`;

/** The product in one picture: a candle crosses a level, and the rule fires. */
export function BreakoutIllustration() {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        {GRID_LEVELS.map((level) => (
          <Line key={level} x1="0%" x2="100%" y1={getY(level)} y2={getY(level)} stroke={colors.grid} />
        ))}
        <Rect
          x={`${getCenterX(BREAKOUT_INDEX) - SLOT_WIDTH / 2}%`}
          width={`${SLOT_WIDTH}%`}
          height="100%"
          fill={colors.accent}
          opacity={0.12}
        />
        <Line x1="0%" x2="100%" y1={getY(LEVEL)} y2={getY(LEVEL)} stroke={colors.accent} strokeDasharray="4 4" />
        {CANDLES.map((candle, index) => (
          <Candle key={index} index={index} {...candle} />
        ))}
      </Svg>
      <Row style={styles.rule}>
        <Icon icon={faBolt} color="accent" size={12} />
        <Text variant="caption" color="textStrong" allowFontScaling={false}>
          Crosses above 2,450
        </Text>
        <Badge label="Buy" color="gain" />
      </Row>
    </View>
  );
}

interface CandleProps {
  index: number;
  open: number;
  close: number;
}

function Candle({ index, open, close }: CandleProps) {
  const colors = useColors();
  const color = close > open ? colors.candleUp : colors.candleDown;
  const centerX = getCenterX(index);
  const top = Math.max(open, close);
  const bottom = Math.min(open, close);
  const high = top + WICK_LENGTHS[index % WICK_LENGTHS.length];
  const low = bottom - WICK_LENGTHS[(index + 1) % WICK_LENGTHS.length];
  return (
    <G opacity={index < BREAKOUT_INDEX ? 0.2 + (0.5 * index) / BREAKOUT_INDEX : 1}>
      <Line x1={`${centerX}%`} x2={`${centerX}%`} y1={getY(high)} y2={getY(low)} stroke={color} strokeWidth={1.5} />
      <Rect
        x={`${centerX - BODY_WIDTH / 2}%`}
        y={getY(top)}
        width={`${BODY_WIDTH}%`}
        height={`${top - bottom}%`}
        rx={1.5}
        fill={color}
      />
    </G>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 1, minHeight: 160 },
  rule: {
    position: 'absolute',
    left: SPACING.lg,
    bottom: `${LEVEL}%`,
    marginBottom: SPACING.sm,
    padding: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
}));
