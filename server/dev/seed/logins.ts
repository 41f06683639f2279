import type {Role, Visibility} from '../../src/domain/policy.ts';

export interface TestLogin {
  email: string;
  displayName: string;
  visibility: Visibility;
}

export const TEST_LOGINS: Record<Role, TestLogin> = {
  owner: {email: 'owner@example.com', displayName: 'Demo Owner', visibility: 'all'},
  admin: {email: 'admin@example.com', displayName: 'Demo Admin', visibility: 'all'},
  member: {email: 'member@example.com', displayName: 'Demo Member', visibility: 'own'},
  accountant: {email: 'accountant@example.com', displayName: 'Demo Accountant', visibility: 'all'},
};

/** Opens the support console at /web/support. */
export const SUPPORT_LOGIN_EMAIL = 'support@example.com';
