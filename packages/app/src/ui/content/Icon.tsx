import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ColorName } from '../theme';

import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { View } from 'react-native';

import { useColors } from '../theme';

export type { IconDefinition };

interface IconProps {
  icon: IconDefinition;
  color?: ColorName;
  size?: number;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ icon, color = 'textMuted', size = 16 }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icon} color={colors[color]} size={size} />
    </View>
  );
}
