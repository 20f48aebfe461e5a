import type { Option, OptionValue } from './options';

import { faArrowDownShortWide } from '@fortawesome/free-solid-svg-icons/faArrowDownShortWide';
import { faArrowDownWideShort } from '@fortawesome/free-solid-svg-icons/faArrowDownWideShort';

import { Divider } from '../layout/Divider';
import { Column, Row } from '../layout/Stack';
import { ChipGroup } from './ChipGroup';
import { IconButton } from './IconButton';

export interface SortOrder<Key> {
  key: Key;
  isDescending: boolean;
}

interface SortBarProps<Key extends OptionValue> {
  options: readonly Option<Key>[];
  /** The keys that sort in ascending order when they are first selected. */
  ascendingKeys: readonly Key[];
  order: SortOrder<Key>;
  onChange: (order: SortOrder<Key>) => void;
}

export function SortBar<Key extends OptionValue>({ options, ascendingKeys, order, onChange }: SortBarProps<Key>) {
  const reversedOrder = { ...order, isDescending: !order.isDescending };

  function selectKey(key: Key) {
    onChange(key === order.key ? reversedOrder : { key, isDescending: !ascendingKeys.includes(key) });
  }

  return (
    <>
      <Row gap="xs">
        <IconButton
          icon={order.isDescending ? faArrowDownWideShort : faArrowDownShortWide}
          label="Reverse the order"
          onPress={() => onChange(reversedOrder)}
        />
        <Column isFlexible>
          <ChipGroup isFlush label="Sort by" options={options} value={order.key} onChange={selectKey} />
        </Column>
      </Row>
      <Divider />
    </>
  );
}
