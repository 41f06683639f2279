import type {AccessRow} from '../accessRow.ts';
import {accountRows} from './account.ts';
import {membershipRows} from './memberships.ts';

export const accessRows: AccessRow[] = [
  // One file per feature.
  ...accountRows,
  ...membershipRows,
];
