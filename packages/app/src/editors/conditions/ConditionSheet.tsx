import type { Timeframe } from '../../ui';
import type { Catalogue } from '../indicators/catalogue';
import type { ConditionDraft, Side } from './conditionDraft';
import type { Condition, Operand } from './conditionTypes';

import { useState } from 'react';
import { View } from 'react-native';

import { Button, createThemedStyles, HAIRLINE_WIDTH, SPACING } from '../../ui';
import { DraftSheet } from '../indicators/DraftSheet';
import { OperandEditor } from '../indicators/OperandEditor';
import { completeDraft, EMPTY_DRAFT, isPatternStatement, isSideValid, setLeftOperand } from './conditionDraft';
import { ConditionSentence } from './ConditionSentence';
import { RightSideEditor } from './RightSideEditor';

interface ConditionSheetProps {
  catalogue: Catalogue;
  timeframe: Timeframe;
  /** The condition to edit. Without one, the sheet leads through both sides of a new condition. */
  value?: Condition;
  initialSide?: Side;
  /** Called before `onClose`. */
  onSubmit: (condition: Condition) => void;
  onClose: () => void;
}

export function ConditionSheet({
  catalogue,
  timeframe,
  value,
  initialSide = 'left',
  onSubmit,
  onClose,
}: ConditionSheetProps) {
  const styles = useStyles();
  const [editedDraft, setDraft] = useState<ConditionDraft>();
  const [side, setSide] = useState(initialSide);
  const draft = editedDraft ?? value ?? EMPTY_DRAFT;
  const condition = completeDraft(catalogue, draft);
  const hasNextStep = side === 'left' && !isPatternStatement(catalogue, draft) && (!value || draft.right === null);

  function changeLeft(left: Operand) {
    const newDraft = setLeftOperand(catalogue, draft, left);
    const hasSettings = Boolean(left.params ?? left.output);
    setDraft(newDraft);
    if (!draft.left && !hasSettings && !isPatternStatement(catalogue, newDraft)) setSide('right');
  }

  function submitCondition() {
    if (!condition) return;
    onSubmit(condition);
    onClose();
  }

  const actionButton = hasNextStep ? (
    <Button label="Next" isDisabled={!isSideValid(catalogue, draft.left)} onPress={() => setSide('right')} />
  ) : (
    <Button label="Done" isDisabled={!condition} onPress={submitCondition} />
  );

  return (
    <DraftSheet
      title={value ? 'Edit condition' : 'New condition'}
      isEdited={editedDraft !== undefined}
      footer={draft[side] !== null && actionButton}
      onClose={onClose}
    >
      {draft.left && (
        <View style={styles.sentence}>
          <ConditionSentence
            catalogue={catalogue}
            timeframe={timeframe}
            draft={draft}
            selectedSide={side}
            onSelectSide={setSide}
            onChangeComparator={(comparator) => setDraft({ ...draft, comparator })}
          />
        </View>
      )}
      {side === 'right' && draft.left ? (
        <RightSideEditor
          catalogue={catalogue}
          timeframe={timeframe}
          left={draft.left}
          value={draft.right}
          onChange={(right) => setDraft({ ...draft, right })}
        />
      ) : (
        <OperandEditor
          catalogue={catalogue}
          timeframe={timeframe}
          purpose="condition"
          value={draft.left}
          onChange={changeLeft}
        />
      )}
    </DraftSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sentence: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: HAIRLINE_WIDTH,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
