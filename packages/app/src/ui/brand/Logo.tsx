import Svg, { Path } from 'react-native-svg';

import { useColors } from '../theme';
import { LOGO_SHAPES, LOGO_VIEW_BOX_SIZE } from './logoShapes';

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${LOGO_VIEW_BOX_SIZE} ${LOGO_VIEW_BOX_SIZE}`}>
      {LOGO_SHAPES.map(({ color, path }) => (
        <Path key={path} d={path} fill={colors[color]} />
      ))}
    </Svg>
  );
}
