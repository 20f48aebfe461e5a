import type { ButtonProps, Timeframe } from '../../ui';
import type { Catalogue } from '../indicators/catalogue';
import type { Condition } from './conditionTypes';

import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../ui';
import { ConditionSheet } from './ConditionSheet';

interface AddConditionButtonProps extends Omit<ButtonProps, 'onPress'> {
  catalogue: Catalogue;
  timeframe: Timeframe;
  onAdd: (condition: Condition) => void;
}

export function AddConditionButton({ catalogue, timeframe, onAdd, ...buttonProps }: AddConditionButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <Button icon={faPlus} variant="text" {...buttonProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ConditionSheet catalogue={catalogue} timeframe={timeframe} onSubmit={onAdd} onClose={() => setIsOpen(false)} />
      )}
    </View>
  );
}
