import {and, desc, eq} from 'drizzle-orm';
import {users} from '../auth/tables.ts';
import {generateToken, hashToken} from '../auth/tokens.ts';
import type {Queryable} from '../db/database.ts';
import {hasPermission} from '../domain/policy.ts';
import {ProblemError} from '../http/problems.ts';
import {listWorkspaceAccesses, type WorkspaceAccess} from '../memberships/access.ts';
import {intakeTokens, type IntakeTokenRow} from './tables.ts';

/** Makes a leaked token recognisable to secret scanners. */
const TOKEN_PREFIX = 'slipstack_intake_';

export interface IntakeTokenSummary extends IntakeTokenRow {
  creatorName: string;
  isActive: boolean;
}

/** A token is valid only while its creator may manage tokens, since they have seen its value. */
function isTokenActive(token: IntakeTokenRow, accesses: WorkspaceAccess[]): boolean {
  return accesses.some(
    ({userId, role}) => userId === token.creatorId && hasPermission(role, 'manageIntakeTokens'),
  );
}

/** Returns the token's value, of which only the hash is stored. Does no authorization. */
export async function createIntakeToken(
  queryable: Queryable,
  values: Pick<IntakeTokenRow, 'workspaceId' | 'creatorId' | 'name'>,
): Promise<string> {
  const token = `${TOKEN_PREFIX}${generateToken()}`;
  await queryable.insert(intakeTokens).values({...values, tokenHash: hashToken(token)});
  return token;
}

/** Does no authorization. */
export async function listIntakeTokens(
  queryable: Queryable,
  workspaceId: string,
): Promise<IntakeTokenSummary[]> {
  const accesses = await listWorkspaceAccesses(queryable, workspaceId);
  const rows = await queryable
    .select({token: intakeTokens, creatorName: users.displayName})
    .from(intakeTokens)
    .innerJoin(users, eq(users.id, intakeTokens.creatorId))
    .where(eq(intakeTokens.workspaceId, workspaceId))
    .orderBy(desc(intakeTokens.createdAt));
  return rows.map(({token, creatorName}) => ({
    ...token,
    creatorName,
    isActive: isTokenActive(token, accesses),
  }));
}

/** Does no authorization. */
export async function revokeIntakeToken(
  queryable: Queryable,
  workspaceId: string,
  tokenId: string,
): Promise<void> {
  await queryable
    .delete(intakeTokens)
    .where(and(eq(intakeTokens.id, tokenId), eq(intakeTokens.workspaceId, workspaceId)));
}

export async function requireIntakeToken(
  queryable: Queryable,
  value: string | null,
): Promise<IntakeTokenRow> {
  const [token] = await queryable
    .select()
    .from(intakeTokens)
    .where(eq(intakeTokens.tokenHash, hashToken(value ?? '')));
  if (!token || !isTokenActive(token, await listWorkspaceAccesses(queryable, token.workspaceId))) {
    throw new ProblemError('unauthenticated', 'The intake token is missing, unknown or revoked.');
  }
  return token;
}

export async function recordTokenUse(queryable: Queryable, tokenId: string): Promise<void> {
  await queryable
    .update(intakeTokens)
    .set({lastUsedAt: new Date()})
    .where(eq(intakeTokens.id, tokenId));
}
