import type { components } from '../generated/api';

export type Schemas = components['schemas'];

export type ClientMessage = Schemas['ClientMessage'];
export type ServerMessage = Schemas['ServerMessage'];
export type ServerMessageOfType<Type extends ServerMessage['type']> = Extract<ServerMessage, { type: Type }>;
