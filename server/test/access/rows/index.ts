import type {AccessRow} from '../accessRow.ts';
import {accountRows} from './account.ts';
import {destinationRows} from './destinations.ts';
import {documentRows} from './documents.ts';
import {membershipRows} from './memberships.ts';
import {mailboxRows} from './mailboxes.ts';
import {providerSignInRows} from './providerSignIn.ts';
import {supportRows} from './support.ts';

export const accessRows: AccessRow[] = [
  // One file per feature.
  ...accountRows,
  ...providerSignInRows,
  ...mailboxRows,
  ...membershipRows,
  ...documentRows,
  ...destinationRows,
  ...supportRows,
];
