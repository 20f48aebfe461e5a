export const MAX_LIST_SYMBOL_COUNT = 500;
export const LIST_LIMIT_MESSAGE = `A list can hold at most ${MAX_LIST_SYMBOL_COUNT} instruments.`;
