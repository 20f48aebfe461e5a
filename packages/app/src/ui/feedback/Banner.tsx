import type { IconDefinition } from '../content/Icon';
import type { Tone } from './tones';

import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { StyleSheet } from 'react-native';

import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { Row } from '../layout/Stack';
import { getTint, SPACING, useColors } from '../theme';
import { APPEARANCE_BY_TONE } from './tones';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconDefinition;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Banner({ message, tone = 'warning', icon, action, onDismiss }: BannerProps) {
  const colors = useColors();
  const { color, icon: toneIcon } = APPEARANCE_BY_TONE[tone];
  return (
    <Row style={[styles.banner, onDismiss && styles.dismissible, { backgroundColor: getTint(colors[color]) }]}>
      <Icon icon={icon ?? toneIcon} color={color} size={14} />
      <Text variant="caption" color="textStrong" role="alert" aria-live="polite" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable feedback="fade" onPress={action.onPress} style={styles.action}>
          <Text variant="strong" color={color}>
            {action.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && <IconButton icon={faXmark} label="Dismiss" onPress={onDismiss} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg },
  dismissible: { paddingRight: SPACING.xs },
  message: { flex: 1, paddingVertical: SPACING.sm },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
});
