import type { OperandFieldsProps } from './OperandFields';
import type { Operand } from './operands';

import { useState } from 'react';

import { Button, QueryView } from '../../ui';
import { DraftSheet } from './DraftSheet';
import { OperandEditor } from './OperandEditor';
import { isOperandValid } from './operands';
import { useIndicatorCatalogue } from './useIndicatorCatalogue';

interface IndicatorSheetProps extends Pick<OperandFieldsProps, 'timeframe' | 'purpose'> {
  /** The indicator to edit, or null to add one. */
  value: Operand | null;
  /** Called before `onClose`. */
  onSubmit: (operand: Operand) => void;
  onClose: () => void;
}

export function IndicatorSheet({ value, onSubmit, onClose, ...editorProps }: IndicatorSheetProps) {
  const catalogueQuery = useIndicatorCatalogue();
  const [draft, setDraft] = useState(value);

  function submitOperand(operand: Operand) {
    onSubmit(operand);
    onClose();
  }

  const footer = draft && catalogueQuery.data && (
    <Button
      label={value ? 'Done' : 'Add'}
      isDisabled={!isOperandValid(catalogueQuery.data, draft)}
      onPress={() => submitOperand(draft)}
    />
  );
  return (
    <DraftSheet
      title={value ? 'Edit indicator' : 'Add indicator'}
      isEdited={draft !== value}
      footer={footer}
      onClose={onClose}
    >
      <QueryView query={catalogueQuery}>
        {(catalogue) => (
          <OperandEditor
            {...editorProps}
            catalogue={catalogue}
            isSelectable={(indicator) => !indicator.is_candle_field}
            value={draft}
            onChange={setDraft}
          />
        )}
      </QueryView>
    </DraftSheet>
  );
}
