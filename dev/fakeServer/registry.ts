import {accountRoutes} from './accountRoutes';
import {attachmentRoutes} from './attachmentRoutes';
import {authRoutes} from './authRoutes';
import {chatRoutes} from './chatRoutes';
import {providerSignInRoutes} from './consentRoutes';
import type {FakeRoute} from './defineRoute';
import {destinationRoutes} from './destinationRoutes';
import {documentListRoutes} from './documentListRoutes';
import {documentRoutes} from './documentRoutes';
import {mailboxRoutes} from './mailboxRoutes';
import {teamRoutes} from './teamRoutes';
import {uploadRoutes} from './uploadRoutes';
import {workspaceRoutes} from './workspaceRoutes';

/** The first match wins, so a literal path goes before a template that also matches it. */
export const routes: FakeRoute[] = [
  ...authRoutes,
  ...providerSignInRoutes,
  ...mailboxRoutes,
  ...destinationRoutes,
  ...workspaceRoutes,
  ...teamRoutes,
  ...uploadRoutes,
  ...documentListRoutes,
  ...documentRoutes,
  ...attachmentRoutes,
  ...chatRoutes,
  ...accountRoutes,
];
