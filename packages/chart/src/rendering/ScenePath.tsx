import type { DerivedValue } from 'react-native-reanimated';
import type { PathProps } from 'react-native-svg';
import type { ScenePaths } from '../scene/scene';

import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const EMPTY_PATH = 'M0 0';

interface ScenePathProps extends Pick<PathProps, 'fill' | 'opacity' | 'stroke' | 'strokeDasharray' | 'strokeWidth'> {
  scene: Pick<DerivedValue<{ paths: ScenePaths }>, 'get'>;
  name: string;
}

export function ScenePath({ scene, name, fill = 'none', ...pathProps }: ScenePathProps) {
  const animatedProps = useAnimatedProps(() => ({ d: scene.get().paths[name] || EMPTY_PATH }));
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill={fill}
      strokeLinejoin="round"
      testID={`chart-${name}`}
      {...pathProps}
    />
  );
}
