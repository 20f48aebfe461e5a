import type { Timeframe } from '../../ui';
import type { Catalogue } from '../indicators/catalogue';
import type { Side } from './conditionDraft';
import type { ConditionErrors } from './conditionErrors';
import type { Condition } from './conditionTypes';

import { useState } from 'react';
import { View } from 'react-native';

import { ConditionSentence } from './ConditionSentence';
import { ConditionSheet } from './ConditionSheet';

interface ConditionRowProps {
  catalogue: Catalogue;
  timeframe: Timeframe;
  value: Condition;
  errors?: ConditionErrors;
  onChange: (condition: Condition) => void;
}

/** A condition's sentence, and the sheet that edits the side that was tapped. */
export function ConditionRow({ value, errors = {}, onChange, ...context }: ConditionRowProps) {
  const [editedSide, setEditedSide] = useState<Side | null>(null);
  return (
    <View>
      <ConditionSentence
        {...context}
        draft={value}
        error={Object.values(errors)[0]}
        onSelectSide={setEditedSide}
        onChangeComparator={(comparator) => onChange({ ...value, comparator })}
      />
      {editedSide && (
        <ConditionSheet
          {...context}
          value={value}
          initialSide={editedSide}
          onSubmit={onChange}
          onClose={() => setEditedSide(null)}
        />
      )}
    </View>
  );
}
