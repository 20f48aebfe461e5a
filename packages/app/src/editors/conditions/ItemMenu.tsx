import { faClone } from '@fortawesome/free-solid-svg-icons/faClone';
import { faEllipsisVertical } from '@fortawesome/free-solid-svg-icons/faEllipsisVertical';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, ListRow, Sheet, SPACING } from '../../ui';

interface ItemMenuProps {
  /** Names the condition or group, such as "Entry condition 2". */
  label: string;
  canDuplicate: boolean;
  onDuplicate: () => void;
  onRemove: () => void;
}

export function ItemMenu({ label, canDuplicate, onDuplicate, onRemove }: ItemMenuProps) {
  const [isOpen, setIsOpen] = useState(false);

  function runAction(action: () => void) {
    setIsOpen(false);
    action();
  }

  return (
    <View style={styles.container}>
      <IconButton
        icon={faEllipsisVertical}
        label={`Options for ${label}`}
        color="textMuted"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <ListRow icon={faClone} title="Duplicate" isDisabled={!canDuplicate} onPress={() => runAction(onDuplicate)} />
        <ListRow icon={faTrashCan} title="Remove" onPress={() => runAction(onRemove)} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target reaches into the screen's padding, which leaves more width for the sentence.
  container: { marginRight: -SPACING.md },
});
