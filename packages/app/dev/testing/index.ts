export * from '../fakes/fakeServices';
export { buildErrorResponse, type RecordedRequest } from '../fakes/fakeTransport';
export * from './alertBuilders';
export * from './builders';
export * from './fields';
export * from './marketBuilders';
export * from './orderBuilders';
export * from './render';
export * from './strategies';
