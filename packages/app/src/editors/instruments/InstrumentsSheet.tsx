import type { Instrument } from './instrumentQueries';

import { useState } from 'react';

import { Button, Sheet, showToast, Tabs } from '../../ui';
import { GroupBrowser } from './GroupBrowser';
import { InstrumentSearch } from './InstrumentSearch';

const TAB_OPTIONS = [
  { value: 'search', label: 'Search' },
  { value: 'groups', label: 'Sectors and indices' },
];

export interface SymbolListProps {
  value: readonly string[];
  onChange: (symbols: string[]) => void;
  maxCount: number;
  /** A sentence that states `maxCount`. */
  limitMessage: string;
}

interface InstrumentsSheetProps extends SymbolListProps {
  onClose: () => void;
}

export function InstrumentsSheet({ value, onChange, maxCount, limitMessage, onClose }: InstrumentsSheetProps) {
  const [tab, setTab] = useState('search');

  function addSymbols(symbols: string[]) {
    if (value.length + symbols.length > maxCount) showToast(limitMessage, 'warning');
    else onChange([...value, ...symbols]);
  }

  function toggleInstrument({ symbol }: Instrument) {
    if (value.includes(symbol)) onChange(value.filter((selectedSymbol) => selectedSymbol !== symbol));
    else addSymbols([symbol]);
  }

  const selectionProps = { selectedSymbols: value, onSelect: toggleInstrument };
  return (
    <Sheet
      isVisible
      isFullHeight
      layout="fixed"
      title="Choose instruments"
      subtitle={`${value.length} of ${maxCount} selected`}
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <Tabs label="Find instruments by" options={TAB_OPTIONS} value={tab} onChange={setTab} />
      {tab === 'search' ? (
        <InstrumentSearch {...selectionProps} />
      ) : (
        <GroupBrowser {...selectionProps} maxCount={maxCount} limitMessage={limitMessage} onAdd={addSymbols} />
      )}
    </Sheet>
  );
}
