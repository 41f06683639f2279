import type {WebRoute} from './defineWebRoute.ts';
import {intakePages} from './intakePages.ts';
import {invitationPages} from './invitationPages.ts';
import {signInPages} from './signInPages.ts';
import {supportPages} from './supportPages.ts';
import {workspacePages} from './workspacePages.ts';

export const webRoutes: WebRoute[] = [
  // These pages use a session cookie and are not part of the OpenAPI document.
  ...signInPages,
  ...workspacePages,
  ...invitationPages,
  ...intakePages,
  ...supportPages,
];
