import type { Timeframe } from '../../ui';
import type { Catalogue } from '../indicators/catalogue';
import type { ConditionDraft, Side } from './conditionDraft';
import type { Comparator } from './conditionTypes';

import { faCaretDown } from '@fortawesome/free-solid-svg-icons/faCaretDown';
import { View } from 'react-native';

import { hasErrorCode } from '../../api';
import {
  Column,
  createThemedStyles,
  FieldMessage,
  getTint,
  Icon,
  MIN_TOUCH_SIZE,
  RADIUS,
  Row,
  Select,
  SPACING,
  Text,
  TextSlot,
  Touchable,
} from '../../ui';
import { findIndicator } from '../indicators/catalogue';
import { completeDraft, isPatternStatement, isSideValid } from './conditionDraft';
import { useConditionDescription } from './useConditionDescription';

interface ConditionSentenceProps {
  catalogue: Catalogue;
  timeframe: Timeframe;
  draft: ConditionDraft;
  selectedSide?: Side;
  /** An error from saving, which takes precedence over the live check. */
  error?: string;
  onSelectSide: (side: Side) => void;
  onChangeComparator: (comparator: Comparator) => void;
}

/** A condition as a sentence of three tappable parts, with the reason below it if the server would refuse it. */
export function ConditionSentence({
  catalogue,
  timeframe,
  draft,
  selectedSide,
  error,
  onSelectSide,
  onChangeComparator,
}: ConditionSentenceProps) {
  const styles = useStyles();
  const isPattern = isPatternStatement(catalogue, draft);
  // The server describes whole conditions, so 0 stands in for a right side that is not ready.
  const hasRightSide = isSideValid(catalogue, draft.right);
  const query = useConditionDescription(
    completeDraft(catalogue, hasRightSide ? draft : { ...draft, right: 0 }),
    timeframe,
  );
  const description = query.isPlaceholderData ? undefined : query.data;
  const liveError = hasErrorCode(query.error, 'validation_error') ? query.error?.message : description?.error;
  const comparatorOptions = catalogue.comparators.flatMap(({ value, label, pattern_label: patternLabel }) => {
    const optionLabel = isPattern ? patternLabel : label;
    return optionLabel ? { value, label: optionLabel } : [];
  });

  function renderSide(side: Side) {
    const value = draft[side];
    const name = getSideName(catalogue, value);
    const isDescribed = query.data && getSideName(catalogue, query.data.condition[side]) === name;
    return (
      <SideButton
        text={(isDescribed && query.data?.[side]) || name}
        isSelected={side === selectedSide}
        isInvalid={value !== null && side !== selectedSide && !isSideValid(catalogue, value)}
        onPress={() => onSelectSide(side)}
      />
    );
  }

  return (
    <Column gap="xs">
      <View style={styles.sentence}>
        {renderSide('left')}
        <Select label="Comparison" options={comparatorOptions} value={draft.comparator} onChange={onChangeComparator}>
          <Row gap="xs" style={styles.comparator}>
            <Text variant="strong" color="accent">
              {description?.comparator ?? comparatorOptions.find(({ value }) => value === draft.comparator)?.label}
            </Text>
            <Icon icon={faCaretDown} color="accent" size={11} />
          </Row>
        </Select>
        {!isPattern && renderSide('right')}
      </View>
      <FieldMessage error={error ?? (hasRightSide && liveError ? liveError : undefined)} />
      <TextSlot variant="caption" color="warning">
        {description?.warning}
      </TextSlot>
    </Column>
  );
}

/** Returns what a side shows until the server has described it. */
function getSideName(catalogue: Catalogue, value: ConditionDraft[Side]): string | undefined {
  if (typeof value !== 'number') return findIndicator(catalogue, value?.key)?.short_name;
  return Number.isNaN(value) ? undefined : String(value);
}

interface SideButtonProps {
  text: string | undefined;
  isSelected: boolean;
  isInvalid: boolean;
  onPress: () => void;
}

function SideButton({ text, isSelected, isInvalid, onPress }: SideButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-selected={isSelected} feedback="fade" onPress={onPress} style={styles.sideTarget}>
      <View style={[styles.side, isSelected && styles.selectedSide, isInvalid && styles.invalidSide]}>
        <Text variant="strong" color={text ? 'textStrong' : 'textMuted'}>
          {text ?? 'Choose'}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sentence: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  comparator: { minHeight: MIN_TOUCH_SIZE },
  sideTarget: { justifyContent: 'center', maxWidth: '100%', paddingVertical: SPACING.xs },
  side: {
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceSelected,
  },
  selectedSide: { borderColor: colors.accent, backgroundColor: getTint(colors.accent) },
  invalidSide: { borderColor: colors.loss, backgroundColor: getTint(colors.loss) },
}));
