import {eq} from 'drizzle-orm';
import {getOnlyRow, type Queryable} from '../db/database.ts';
import type {User} from './schemas.ts';
import {users, type UserRow} from './tables.ts';

export interface VerifiedIdentity {
  /** An address that the caller has proved to control. Invitations are bound to it. */
  email: string;
  authProvider: UserRow['authProvider'];
  displayName?: string;
}

/** Turns `first.last+tag@host` into `First Last`. */
function deriveDisplayName(email: string): string {
  const words = email.replace(/[+@].*/, '').match(/[^._-]+/g) ?? [email];
  return words.map(word => word.charAt(0).toUpperCase() + word.slice(1)).join(' ');
}

/** An existing user keeps their display name and provider. */
export async function findOrCreateUser(
  queryable: Queryable,
  identity: VerifiedIdentity,
): Promise<UserRow> {
  const email = identity.email.toLowerCase();
  const displayName = identity.displayName ?? deriveDisplayName(email);
  return getOnlyRow(
    await queryable
      .insert(users)
      .values({email, displayName, authProvider: identity.authProvider})
      .onConflictDoUpdate({target: users.email, set: {email}})
      .returning(),
  );
}

export async function renameUser(
  queryable: Queryable,
  userId: string,
  displayName: string,
): Promise<UserRow> {
  return getOnlyRow(
    await queryable.update(users).set({displayName}).where(eq(users.id, userId)).returning(),
  );
}

export function serializeUser(user: UserRow): User {
  return {...user, createdAt: user.createdAt.toISOString()};
}
