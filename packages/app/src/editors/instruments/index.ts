export type { Instrument, InstrumentGroup } from './instrumentQueries';

export { InstrumentPicker } from './InstrumentPicker';
export { useGroupMembers, useInstrumentGroups } from './instrumentQueries';
export { InstrumentSearch } from './InstrumentSearch';
export { InstrumentsField } from './InstrumentsField';
export { useRecentInstruments } from './useRecentInstruments';
