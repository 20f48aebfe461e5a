import type { Option } from '../../../ui';
import type { StrategyValues } from './strategyValues';

import { Tabs, useConfirm } from '../../../ui';
import { convertToBasic, listAdvancedSettings } from './basicMode';
import { useStrategyForm, useStrategyValue } from './useStrategyForm';

type Mode = StrategyValues['mode'];

const MODE_OPTIONS: Option<Mode>[] = [
  { value: 'basic', label: 'Basic' },
  { value: 'advanced', label: 'Advanced' },
];

export function ModeTabs() {
  const form = useStrategyForm();
  const mode = useStrategyValue('mode');
  const confirm = useConfirm();

  function confirmRemoval(settingNames: string[]) {
    return confirm({
      title: 'Switch to Basic?',
      message: ['Basic mode has no place for these, so they will be removed:', ...settingNames].join('\n• '),
      confirmLabel: 'Remove and switch',
      cancelLabel: 'Stay in Advanced',
      isDestructive: true,
    });
  }

  async function changeMode(newMode: Mode) {
    if (newMode === 'advanced') return form.setValue('mode', newMode);
    const values = form.getValues();
    const settingNames = listAdvancedSettings(values);
    if (settingNames.length > 0 && !(await confirmRemoval(settingNames))) return;
    form.reset(convertToBasic(values), { keepDefaultValues: true });
  }

  return <Tabs label="Builder mode" options={MODE_OPTIONS} value={mode} onChange={changeMode} />;
}
