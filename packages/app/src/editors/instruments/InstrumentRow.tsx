import type { Instrument } from './instrumentQueries';

import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';

import { Badge, Icon, ListRow, Row } from '../../ui';

export interface SelectionProps {
  /** Makes each row a checkbox. */
  selectedSymbols?: readonly string[];
  onSelect: (instrument: Instrument) => void;
}

interface InstrumentRowProps extends SelectionProps {
  instrument: Instrument;
}

export function InstrumentRow({ instrument, selectedSymbols, onSelect }: InstrumentRowProps) {
  const isChecked = selectedSymbols?.includes(instrument.symbol);
  return (
    <ListRow
      title={instrument.symbol}
      subtitle={instrument.is_dynamic ? `${instrument.name}, rolls over before expiry` : instrument.name}
      accessibilityLabel={`${instrument.symbol}, ${instrument.name}`}
      isChecked={isChecked}
      onPress={() => onSelect(instrument)}
      trailing={
        <Row gap="md">
          <Badge label={instrument.exchange} color="textMuted" />
          {selectedSymbols && (
            <Icon icon={isChecked ? faCircleCheck : faPlus} color={isChecked ? 'accent' : 'textMuted'} />
          )}
        </Row>
      }
    />
  );
}
