export * from './labels';
export * from './limits';
export { RulesSummary } from './RulesSummary';
export { StrategyTraits } from './StrategyTraits';
