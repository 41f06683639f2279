import {users} from '../../src/auth/tables.ts';
import type {ServerContext} from '../../src/context.ts';
import {seedDestinations} from './seedDestinations.ts';
import {seedDocuments} from './seedDocuments.ts';
import {seedTeam} from './seedTeam.ts';

export const SEED_LEVELS = ['none', 'team', 'full'] as const;
export type SeedLevel = (typeof SEED_LEVELS)[number];

/** Seeds a database that has no users and leaves any other unchanged. */
export async function seedDatabase(
  context: ServerContext,
  level: SeedLevel,
  webdavUrl: string,
): Promise<void> {
  if (level === 'none' || (await context.database.$count(users)) > 0) {
    return;
  }
  const team = await seedTeam(context);
  if (level === 'full') {
    await seedDocuments(context, team);
    await seedDestinations(context, team, webdavUrl);
  }
}
