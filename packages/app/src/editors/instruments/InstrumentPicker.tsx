import type { Instrument } from './instrumentQueries';

import { Sheet } from '../../ui';
import { InstrumentSearch } from './InstrumentSearch';

interface InstrumentPickerProps {
  isVisible: boolean;
  onSelect: (instrument: Instrument) => void;
  /** Also called after a selection. */
  onClose: () => void;
}

export function InstrumentPicker({ isVisible, onSelect, onClose }: InstrumentPickerProps) {
  function handleSelect(instrument: Instrument) {
    onClose();
    onSelect(instrument);
  }

  return (
    <Sheet isVisible={isVisible} title="Choose an instrument" layout="fixed" isFullHeight onClose={onClose}>
      <InstrumentSearch autoFocus onSelect={handleSelect} />
    </Sheet>
  );
}
