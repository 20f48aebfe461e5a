import type { Schemas } from '../../../api';
import type { ConditionGroup } from '../../../editors/conditions/conditionTypes';

import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';

import { countConditions } from '../../../editors/conditions/conditionGroups';
import { buildNameSchema } from '../../../ui';

export type ScannerValues = Schemas['SaveScannerRequest'];
export type ScannerPrefill = Omit<ScannerValues, 'universe'>;

const BLANK_SCANNER: ScannerPrefill = { name: '', conditions: { logic: 'AND', conditions: [] }, timeframe: '15m' };

/** A new scanner starts on the first index, if there is one. */
export function getNewValues(options: Schemas['UniverseOption'][], prefill = BLANK_SCANNER): Partial<ScannerValues> {
  const index = options.find(({ category }) => category === 'index');
  return { ...prefill, universe: index && { kind: index.kind, value: index.value } };
}

export function getSavedValues({ name, universe, conditions, timeframe }: Schemas['Scanner']): ScannerValues {
  return { name, universe, conditions, timeframe };
}

export const resolveScanner = joiResolver(
  Joi.object<ScannerValues>({
    name: buildNameSchema('scanner'),
    universe: Joi.object().required().messages({ '*': 'Choose a sector or basket to scan.' }),
    conditions: Joi.custom((group: ConditionGroup, { message }) =>
      countConditions(group) > 0 ? group : message({ custom: 'Add at least one condition.' }),
    ),
  }).unknown(),
);
