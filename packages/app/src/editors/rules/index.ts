export * from './labels';
export * from './limits';
export { ConditionLines } from './ConditionLines';
export { RulesSummary } from './RulesSummary';
export { StrategyTraits } from './StrategyTraits';
