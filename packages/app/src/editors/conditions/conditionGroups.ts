import type { Condition, ConditionGroup, GroupItem } from './conditionTypes';

export function isCondition(item: GroupItem): item is Condition {
  return 'left' in item;
}

/** Counts the conditions of a group, including those of its nested groups. */
export function countConditions(group: ConditionGroup): number {
  return group.conditions.reduce((count, item) => count + (isCondition(item) ? 1 : item.conditions.length), 0);
}

/** Replaces the item at `index` with `items`. A nested group that is empty is dropped, since it is never true. */
export function replaceItem(group: ConditionGroup, index: number, items: GroupItem[]): ConditionGroup {
  const conditions = [...group.conditions.slice(0, index), ...items, ...group.conditions.slice(index + 1)];
  return { ...group, conditions: conditions.filter((item) => isCondition(item) || item.conditions.length > 0) };
}
