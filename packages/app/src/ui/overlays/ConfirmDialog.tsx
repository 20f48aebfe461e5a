import { useAtomValue } from 'jotai';
import { Modal, ScrollView } from 'react-native';

import { Text, TextSlot } from '../content/Text';
import { Button } from '../controls/Button';
import { Column, EqualColumns } from '../layout/Stack';
import { createThemedStyles, RADIUS, SPACING } from '../theme';
import { confirmationAtom } from './useConfirm';

export function ConfirmDialog() {
  const styles = useStyles();
  const confirmation = useAtomValue(confirmationAtom);
  if (!confirmation) return null;

  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, onAnswer } = confirmation;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={() => onAnswer(false)}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        bounces={false}
        style={styles.backdrop}
        contentContainerStyle={styles.container}
      >
        <Column role="alertdialog" aria-label={title} gap="xl" style={styles.dialog}>
          <Column>
            <Text variant="title" role="heading">
              {title}
            </Text>
            <TextSlot>{message}</TextSlot>
          </Column>
          <EqualColumns>
            <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
            />
          </EqualColumns>
        </Column>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  dialog: { width: '100%', maxWidth: 380, padding: 20, borderRadius: RADIUS.sheet, backgroundColor: colors.surface },
}));
