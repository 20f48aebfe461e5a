import type { IconDefinition } from '../content/Icon';
import type { ButtonProps } from '../controls/Button';
import type { ColorName } from '../theme';

import { StyleSheet, View } from 'react-native';

import { Icon } from '../content/Icon';
import { Text, TextSlot } from '../content/Text';
import { Button } from '../controls/Button';
import { Column } from '../layout/Stack';
import { getTint, RADIUS, SPACING, useColors } from '../theme';

interface EmptyStateProps {
  icon?: IconDefinition;
  iconColor?: ColorName;
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function EmptyState({ icon, iconColor = 'accent', title, message, action, secondaryAction }: EmptyStateProps) {
  const colors = useColors();
  return (
    <Column align="center" justify="center" style={styles.container}>
      {icon && (
        <View style={[styles.iconTile, { backgroundColor: getTint(colors[iconColor]) }]}>
          <Icon icon={icon} color={iconColor} size={22} />
        </View>
      )}
      <Text variant="title" align="center">
        {title}
      </Text>
      <TextSlot color="textMuted" align="center" style={styles.message}>
        {message}
      </TextSlot>
      {(action || secondaryAction) && (
        <Column style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: SPACING.xl },
  iconTile: { marginBottom: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.sheet },
  message: { maxWidth: 300 },
  actions: { minWidth: 200, marginTop: SPACING.md },
});
