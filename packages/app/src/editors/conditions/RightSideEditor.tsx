import type { Option, Timeframe } from '../../ui';
import type { Catalogue } from '../indicators/catalogue';
import type { ConditionDraft } from './conditionDraft';
import type { Operand } from './conditionTypes';

import { useState } from 'react';
import { ScrollView } from 'react-native';

import { ChipGroup, Column, Field, NumberField, Tabs } from '../../ui';
import { findIndicator } from '../indicators/catalogue';
import { OperandEditor } from '../indicators/OperandEditor';
import { findParameterError } from '../indicators/operands';
import { suggestRightOperands } from './conditionDraft';

type RightSide = ConditionDraft['right'];
type Kind = 'indicator' | 'number';

const KIND_OPTIONS: Option<Kind>[] = [
  { value: 'indicator', label: 'Indicator' },
  { value: 'number', label: 'Number' },
];

interface RightSideEditorProps {
  catalogue: Catalogue;
  timeframe: Timeframe;
  left: Operand;
  value: RightSide;
  onChange: (right: RightSide) => void;
}

export function RightSideEditor({ catalogue, timeframe, left, value, onChange }: RightSideEditorProps) {
  const kind: Kind = typeof value === 'number' ? 'number' : 'indicator';
  // The other tab's value, which is restored on switching back.
  const [otherValue, setOtherValue] = useState<RightSide>(kind === 'number' ? null : Number.NaN);

  function switchKind(newKind: Kind) {
    if (newKind === kind) return;
    setOtherValue(value);
    onChange(otherValue);
  }

  return (
    <>
      <Tabs label="Compare with" options={KIND_OPTIONS} value={kind} onChange={switchKind} />
      {typeof value === 'number' ? (
        <ConstantEditor catalogue={catalogue} left={left} value={value} onChange={onChange} />
      ) : (
        <OperandEditor
          catalogue={catalogue}
          timeframe={timeframe}
          purpose="condition"
          isSelectable={(indicator) => !indicator.is_pattern}
          suggestions={suggestRightOperands(catalogue, left)}
          value={value}
          onChange={onChange}
        />
      )}
    </>
  );
}

interface ConstantEditorProps extends Pick<RightSideEditorProps, 'catalogue' | 'left' | 'onChange'> {
  value: number;
}

function ConstantEditor({ catalogue, left, value, onChange }: ConstantEditorProps) {
  const isEmpty = Number.isNaN(value);
  const levelOptions = (findIndicator(catalogue, left.key)?.levels ?? [])
    .map((level) => ({ value: level, label: String(level) }))
    .sort((first, second) => first.value - second.value);
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Column gap="md" isPadded>
        <NumberField
          label="Value"
          isSigned
          autoFocus={isEmpty}
          value={isEmpty ? null : value}
          error={isEmpty ? undefined : findParameterError(catalogue.constant, value)}
          onChange={(number) => onChange(number ?? Number.NaN)}
        />
        {levelOptions.length > 0 && (
          <Field label="Common levels">
            <ChipGroup label="Common levels" options={levelOptions} value={value} onChange={onChange} isFlush />
          </Field>
        )}
      </Column>
    </ScrollView>
  );
}
