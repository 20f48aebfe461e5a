import type { Schemas } from '../../../api';
import type { FieldBinding } from '../../../ui';

import { useState } from 'react';

import { Banner, Button, Column, formatCount, getErrorMessage, TextField } from '../../../ui';
import { LIST_LIMIT_MESSAGE, MAX_LIST_SYMBOL_COUNT } from './limits';
import { useParseSymbols } from './queries';

const VISIBLE_LINE_COUNT = 3;

interface PasteOutcome {
  message: string;
  tone: 'success' | 'warning' | 'error';
}

interface PasteFieldProps {
  field: FieldBinding<string>;
  symbols: string[];
  onChangeSymbols: (symbols: string[]) => void;
}

/** Adds the symbols in pasted text to `symbols`, and names the entries that are not symbols. */
export function PasteField({ field, symbols, onChangeSymbols }: PasteFieldProps) {
  const parsing = useParseSymbols();
  const [outcome, setOutcome] = useState<PasteOutcome>();

  function addSymbols({ symbols: pastedSymbols, unknown_entries }: Schemas['PastedSymbols']): PasteOutcome {
    const mergedSymbols = [...new Set([...symbols, ...pastedSymbols])];
    const unknownMessage = `We could not find: ${unknown_entries.join(', ')}.`;
    if (mergedSymbols.length > MAX_LIST_SYMBOL_COUNT) {
      return { tone: 'error', message: `${LIST_LIMIT_MESSAGE} With these it would have ${mergedSymbols.length}.` };
    }
    if (pastedSymbols.length === 0) {
      return { tone: 'error', message: unknown_entries.length > 0 ? unknownMessage : 'This text has no symbols.' };
    }

    onChangeSymbols(mergedSymbols);
    field.onChange('');
    const message = `Added ${formatCount(mergedSymbols.length - symbols.length, 'new instrument')}.`;
    return unknown_entries.length > 0
      ? { tone: 'warning', message: `${message} ${unknownMessage}` }
      : { tone: 'success', message };
  }

  function parseText() {
    parsing.mutate(field.value, {
      onSuccess: (result) => setOutcome(addSymbols(result)),
      onError: (error) => setOutcome({ tone: 'error', message: getErrorMessage(error) }),
    });
  }

  return (
    <Column>
      <TextField
        {...field}
        label="Paste symbols"
        placeholder="RELIANCE, TCS, NSE:INFY"
        hint="Separated by commas, spaces or lines."
        multiline
        numberOfLines={VISIBLE_LINE_COUNT}
        textAlignVertical="top"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {field.value.trim() !== '' && (
        <Button label="Add to list" requiresConnection isLoading={parsing.isPending} onPress={parseText} />
      )}
      {outcome && <Banner {...outcome} />}
    </Column>
  );
}
