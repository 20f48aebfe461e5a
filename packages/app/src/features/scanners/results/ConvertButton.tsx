import type { ScanMatch, ScanRun } from '../queries';

import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList } from 'react-native';

import { INSTRUMENT_LIMIT_MESSAGE, MAX_INSTRUMENT_COUNT } from '../../../editors/rules';
import { Banner, Button, EqualColumns, Icon, ListRow, Sheet, showToast } from '../../../ui';

interface ConvertButtonProps {
  scannerName: string;
  run: ScanRun;
}

export function ConvertButton({ scannerName, run: { conditions, timeframe, matches } }: ConvertButtonProps) {
  const navigation = useNavigation();
  const [isChoosing, setIsChoosing] = useState(false);

  function openBuilder(symbols: string[]) {
    setIsChoosing(false);
    navigation.navigate('StrategyBuilder', { prefill: { name: scannerName, entry: conditions, timeframe, symbols } });
  }

  function convertRun() {
    if (matches.length > MAX_INSTRUMENT_COUNT) setIsChoosing(true);
    else openBuilder(listSymbols(matches));
  }

  return (
    <>
      <Button variant="text" label="Convert to strategy" onPress={convertRun} />
      {isChoosing && <MatchChooser matches={matches} onChoose={openBuilder} onClose={() => setIsChoosing(false)} />}
    </>
  );
}

interface MatchChooserProps {
  matches: ScanMatch[];
  onChoose: (symbols: string[]) => void;
  onClose: () => void;
}

function MatchChooser({ matches, onChoose, onClose }: MatchChooserProps) {
  const [symbols, setSymbols] = useState<string[]>([]);
  const isEmpty = symbols.length === 0;

  function toggleSymbol(symbol: string) {
    if (symbols.includes(symbol)) setSymbols(symbols.filter((other) => other !== symbol));
    else if (symbols.length < MAX_INSTRUMENT_COUNT) setSymbols([...symbols, symbol]);
    else showToast(INSTRUMENT_LIMIT_MESSAGE, 'warning');
  }

  return (
    <Sheet
      isVisible
      isFullHeight
      layout="fixed"
      title="Choose from the matches"
      subtitle={`${symbols.length} of ${MAX_INSTRUMENT_COUNT} selected`}
      footer={
        <EqualColumns>
          <Button
            variant="secondary"
            label={isEmpty ? `Select first ${MAX_INSTRUMENT_COUNT}` : 'Clear'}
            onPress={() => setSymbols(isEmpty ? listSymbols(matches).slice(0, MAX_INSTRUMENT_COUNT) : [])}
          />
          <Button label="Continue" isDisabled={isEmpty} onPress={() => onChoose(symbols)} />
        </EqualColumns>
      }
      onClose={onClose}
    >
      <Banner tone="info" message={`${matches.length} matched. ${INSTRUMENT_LIMIT_MESSAGE}`} />
      <FlatList
        keyboardShouldPersistTaps="handled"
        data={matches}
        keyExtractor={({ symbol }) => symbol}
        renderItem={({ item: { symbol, name } }) => {
          const isChecked = symbols.includes(symbol);
          return (
            <ListRow
              title={symbol}
              subtitle={name}
              isChecked={isChecked}
              trailing={<Icon icon={isChecked ? faCircleCheck : faPlus} color={isChecked ? 'accent' : 'textMuted'} />}
              onPress={() => toggleSymbol(symbol)}
            />
          );
        }}
      />
    </Sheet>
  );
}

function listSymbols(matches: ScanMatch[]): string[] {
  return matches.map(({ symbol }) => symbol);
}
