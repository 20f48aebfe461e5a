import type { ReactNode } from 'react';
import type { Option, Timeframe } from '../../ui';
import type { Catalogue } from '../indicators/catalogue';
import type { ConditionErrors } from './conditionErrors';
import type { ConditionGroup, GroupItem, Logic } from './conditionTypes';

import { Fragment } from 'react';
import { View } from 'react-native';

import {
  Column,
  createThemedStyles,
  FieldMessage,
  HAIRLINE_WIDTH,
  QueryFallback,
  Row,
  SegmentedControl,
  SPACING,
  Text,
} from '../../ui';
import { useIndicatorCatalogue } from '../indicators/useIndicatorCatalogue';
import { AddConditionButton } from './AddConditionButton';
import { findGroupError, selectErrors } from './conditionErrors';
import { countConditions, isCondition, replaceItem } from './conditionGroups';
import { ConditionRow } from './ConditionRow';
import { ItemMenu } from './ItemMenu';

const LOGIC_OPTIONS: Option<Logic>[] = [
  { value: 'AND', label: 'All (AND)' },
  { value: 'OR', label: 'Any (OR)' },
];

interface ConditionGroupEditorProps {
  /** Names the group for screen readers and in menus, such as "Entry". */
  label: string;
  value: ConditionGroup;
  onChange: (group: ConditionGroup) => void;
  timeframe: Timeframe;
  errors?: ConditionErrors;
  emptyText?: string;
}

/** Edits conditions joined by AND or OR, with groups one level deep. */
export function ConditionGroupEditor(props: ConditionGroupEditorProps) {
  const catalogueQuery = useIndicatorCatalogue();
  const catalogue = catalogueQuery.data;
  if (!catalogue) return <QueryFallback query={catalogueQuery} />;

  const remainingCount = catalogue.max_condition_count - countConditions(props.value);
  return (
    <View>
      <Group {...props} catalogue={catalogue} remainingCount={remainingCount} />
      {remainingCount <= 0 && (
        <FieldMessage hint={`You have reached the limit of ${catalogue.max_condition_count} conditions.`} />
      )}
    </View>
  );
}

interface GroupProps extends ConditionGroupEditorProps {
  catalogue: Catalogue;
  /** How many more conditions the outermost group can take. */
  remainingCount: number;
  /** The menu of a nested group. The outermost group has none. */
  menu?: ReactNode;
}

function Group({ label, value, onChange, errors, emptyText, remainingCount, menu, ...context }: GroupProps) {
  const styles = useStyles();
  const { logic, conditions: items } = value;
  const isNested = menu !== undefined;
  const appendItem = (item: GroupItem) => onChange({ logic, conditions: [...items, item] });

  return (
    <Column role="group" aria-label={label} gap="xs" style={isNested && styles.nestedGroup}>
      {isNested && <Text variant="label">Group</Text>}
      {(isNested || items.length > 1) && (
        <Row gap="xs">
          <Column isFlexible>
            <SegmentedControl
              label={`${label} logic`}
              options={LOGIC_OPTIONS}
              value={logic}
              onChange={(newLogic) => onChange({ ...value, logic: newLogic })}
            />
          </Column>
          {menu}
        </Row>
      )}
      {items.map((item, index) => (
        // Items have no identity besides their position.
        <Fragment key={index}>
          {index > 0 && <LogicDivider logic={logic} />}
          <Item
            {...context}
            label={`${label} ${isCondition(item) ? 'condition' : 'group'} ${index + 1}`}
            item={item}
            errors={selectErrors(errors, `conditions.${index}`)}
            remainingCount={remainingCount}
            onReplace={(newItems) => onChange(replaceItem(value, index, newItems))}
          />
        </Fragment>
      ))}
      <FieldMessage error={findGroupError(errors)} hint={items.length === 0 ? emptyText : undefined} />
      {remainingCount > 0 && (
        <Row isWrapping style={styles.buttons}>
          <AddConditionButton
            {...context}
            label="Add condition"
            accessibilityLabel={`Add condition to ${label}`}
            onAdd={appendItem}
          />
          {!isNested && (
            <AddConditionButton
              {...context}
              label="Add group"
              accessibilityLabel={`Add group to ${label}`}
              onAdd={(condition) => appendItem({ logic: logic === 'AND' ? 'OR' : 'AND', conditions: [condition] })}
            />
          )}
        </Row>
      )}
    </Column>
  );
}

interface ItemProps extends Pick<GroupProps, 'catalogue' | 'timeframe' | 'label' | 'errors' | 'remainingCount'> {
  item: GroupItem;
  onReplace: (items: GroupItem[]) => void;
}

function Item({ label, item, remainingCount, onReplace, ...rowProps }: ItemProps) {
  const menu = (
    <ItemMenu
      label={label}
      canDuplicate={(isCondition(item) ? 1 : countConditions(item)) <= remainingCount}
      onDuplicate={() => onReplace([item, item])}
      onRemove={() => onReplace([])}
    />
  );
  if (!isCondition(item)) {
    return (
      <Group
        {...rowProps}
        label={label}
        value={item}
        remainingCount={remainingCount}
        menu={menu}
        onChange={({ logic, conditions }) => onReplace([{ logic, conditions: conditions.filter(isCondition) }])}
      />
    );
  }
  return (
    <Row role="group" aria-label={label} gap="xs" align="flex-start">
      <Column isFlexible>
        <ConditionRow {...rowProps} value={item} onChange={(condition) => onReplace([condition])} />
      </Column>
      {menu}
    </Row>
  );
}

function LogicDivider({ logic }: Pick<ConditionGroup, 'logic'>) {
  const styles = useStyles();
  return (
    <Row>
      <Text variant="label">{logic}</Text>
      <View style={styles.dividerLine} />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  nestedGroup: {
    marginVertical: SPACING.xs,
    paddingLeft: SPACING.md,
    borderLeftWidth: 2,
    borderLeftColor: colors.accent,
  },
  buttons: { marginLeft: -SPACING.md },
  dividerLine: { flex: 1, height: HAIRLINE_WIDTH, backgroundColor: colors.divider },
}));
