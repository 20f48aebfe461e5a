export const MAX_INSTRUMENT_COUNT = 50;
export const INSTRUMENT_LIMIT_MESSAGE = `A strategy can hold at most ${MAX_INSTRUMENT_COUNT} instruments.`;
