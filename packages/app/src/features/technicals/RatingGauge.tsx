import type { Schemas } from '../../api';

import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { Text, useColors } from '../../ui';
import { buildBandPath, GAUGE_BANDS, GAUGE_RADIUS, getGaugePoint } from './gaugeGeometry';
import { getRatingAppearance } from './ratings';

const BAND_WIDTH = 7;
const ACTIVE_BAND_WIDTH = 13;
const PIVOT_RADIUS = 4;
const OUTER_RADIUS = GAUGE_RADIUS + ACTIVE_BAND_WIDTH / 2;
const WIDTH = 2 * OUTER_RADIUS;
const HEIGHT = OUTER_RADIUS + 2 * PIVOT_RADIUS;

type RatingGaugeProps = Pick<Schemas['TechnicalSummary'], 'rating' | 'score'>;

export function RatingGauge({ rating, score }: RatingGaugeProps) {
  const colors = useColors();
  const { label, color } = getRatingAppearance(rating);
  const needleTip = getGaugePoint(score ?? 0, GAUGE_RADIUS - ACTIVE_BAND_WIDTH);
  return (
    <View accessible role="img" aria-label={`Overall signal: ${label}`}>
      <Svg width={WIDTH} height={HEIGHT} viewBox={`${-OUTER_RADIUS} ${-OUTER_RADIUS} ${WIDTH} ${HEIGHT}`}>
        {GAUGE_BANDS.map((band) => (
          <Path
            key={band.rating}
            d={buildBandPath(band.minScore, band.maxScore)}
            fill="none"
            stroke={colors[getRatingAppearance(band.rating).color]}
            strokeOpacity={band.rating === rating ? 1 : 0.4}
            strokeWidth={band.rating === rating ? ACTIVE_BAND_WIDTH : BAND_WIDTH}
          />
        ))}
        {score !== null && (
          <Line x2={needleTip.x} y2={needleTip.y} stroke={colors.textStrong} strokeLinecap="round" strokeWidth={2} />
        )}
        <Circle r={PIVOT_RADIUS} fill={colors.textStrong} />
      </Svg>
      <Text variant="title" color={color} align="center" style={{ width: WIDTH }}>
        {label}
      </Text>
    </View>
  );
}
