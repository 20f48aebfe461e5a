import type { Option, SortOrder } from '../../../ui';
import type { ScanMatch, ScanRun } from '../queries';

/** A field of a match, or the index of one of the run's operands. */
export type SortKey = 'day_change_pct' | 'last_price' | 'symbol' | 'is_new' | number;

export const ASCENDING_KEYS: SortKey[] = ['symbol'];

/** The first option is the default order. */
export function listSortOptions(run: ScanRun): Option<SortKey>[] {
  const options: Option<SortKey>[] = [
    { value: 'is_new', label: 'New' },
    { value: 'day_change_pct', label: 'Change' },
    { value: 'last_price', label: 'Price' },
    { value: 'symbol', label: 'Name' },
    ...run.operands.map(({ name }, index) => ({ value: index, label: name })),
  ];
  return options.filter(({ value }) => value !== 'is_new' || run.new_match_count > 0);
}

/** Matches without the sorted figure come last in either direction. */
export function sortMatches(matches: readonly ScanMatch[], { key, isDescending }: SortOrder<SortKey>): ScanMatch[] {
  const getValue = (match: ScanMatch) => (typeof key === 'number' ? match.values[key] : match[key]);
  const direction = isDescending ? -1 : 1;
  return [...matches].sort((firstMatch, secondMatch) => {
    const [first, second] = [getValue(firstMatch), getValue(secondMatch)];
    if (first === second) return 0;
    if (first === null || second === null) return first === null ? 1 : -1;
    return first < second ? -direction : direction;
  });
}
