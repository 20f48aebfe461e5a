import type { Schemas } from '../../api';

export type { Operand } from '../indicators/operands';

export type Condition = Schemas['Condition'];
export type Comparator = Condition['comparator'];
export type ConditionGroup = Schemas['ConditionGroup'];
export type GroupItem = Schemas['ConditionGroupItem'];
export type Logic = ConditionGroup['logic'];
