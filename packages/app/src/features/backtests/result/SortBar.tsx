import type { SortOrder } from './sorting';

import { faArrowDownShortWide } from '@fortawesome/free-solid-svg-icons/faArrowDownShortWide';
import { faArrowDownWideShort } from '@fortawesome/free-solid-svg-icons/faArrowDownWideShort';

import { ChipGroup, Column, Divider, IconButton, Row } from '../../../ui';
import { getDefaultOrder, SORT_OPTIONS } from './sorting';

interface SortBarProps {
  order: SortOrder;
  onChange: (order: SortOrder) => void;
}

export function SortBar({ order, onChange }: SortBarProps) {
  const reversedOrder = { ...order, isDescending: !order.isDescending };
  return (
    <>
      <Row gap="xs">
        <IconButton
          icon={order.isDescending ? faArrowDownWideShort : faArrowDownShortWide}
          label="Reverse the order"
          onPress={() => onChange(reversedOrder)}
        />
        <Column isFlexible>
          <ChipGroup
            isFlush
            label="Sort by"
            options={SORT_OPTIONS}
            value={order.key}
            onChange={(key) => onChange(key === order.key ? reversedOrder : getDefaultOrder(key))}
          />
        </Column>
      </Row>
      <Divider />
    </>
  );
}
