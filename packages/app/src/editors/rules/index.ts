export * from './labels';
export { ConditionLines } from './ConditionLines';
export { RulesSummary } from './RulesSummary';
export { StrategyTraits } from './StrategyTraits';
