import type { components } from './schema';

export type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type ServerErrorCode = Schemas['ErrorCode'];
export type PushedChange = Schemas['SyncRequest']['changes'][number];
export type PulledChange = Schemas['SyncResponse']['changes'][number];
export type SyncResponse = Schemas['SyncResponse'];
export type Erasure = Schemas['Erasure'];
export type ErasableModuleId = Schemas['ModuleErasureRequest']['module'];
