import {accountRoutes} from '../account/routes.ts';
import {authRoutes} from '../auth/routes.ts';
import {chatRoutes} from '../chat/routes.ts';
import {consentRoutes} from '../consent/routes.ts';
import {destinationRoutes} from '../destinations/routes.ts';
import {documentRoutes} from '../documents/routes.ts';
import {eventRoutes} from '../events/routes.ts';
import {intakeRoutes} from '../intake/routes.ts';
import {mailboxRoutes} from '../mailboxes/routes.ts';
import {providerSignInRoutes} from '../providerSignIn/routes.ts';
import {membershipRoutes} from '../memberships/routes.ts';
import {uploadRoutes} from '../uploads/routes.ts';
import {workspaceRoutes} from '../workspaces/routes.ts';
import type {Route} from './defineRoute.ts';
import {healthRoutes} from './healthRoutes.ts';

export const routes: Route[] = [
  // Express matches in this order, so a literal path must precede a parameter in its position.
  ...healthRoutes,
  ...authRoutes,
  ...providerSignInRoutes,
  ...consentRoutes,
  ...workspaceRoutes,
  ...membershipRoutes,
  ...uploadRoutes,
  ...documentRoutes,
  ...mailboxRoutes,
  ...destinationRoutes,
  ...chatRoutes,
  ...intakeRoutes,
  ...accountRoutes,
  ...eventRoutes,
];
