import Svg, { Path } from 'react-native-svg';

import { buildPolylinePath } from './scene/polyline';
import { createValueScale } from './viewport/valueScale';

interface SparklineProps {
  values: readonly number[];
  width: number;
  height: number;
  color: string;
}

export function Sparkline({ values, width, height, color }: SparklineProps) {
  const path = buildPolylinePath(values, createValueScale(values, { top: 0, height }), width);
  return (
    <Svg height={height} width={width}>
      <Path d={path} fill="none" stroke={color} strokeLinejoin="round" strokeWidth={1.25} />
    </Svg>
  );
}
