import type {components} from './api.generated';

export type {DocumentStatus} from '../../server/src/domain/documentState';

export type Schemas = components['schemas'];

export type User = Schemas['User'];
export type Workspace = Schemas['Workspace'];
export type Role = Schemas['Role'];
export type PendingInvitation = Schemas['PendingInvitation'];
