import {parseDatabaseUrl} from './config.ts';
import {migrateDatabase} from './db/migrations.ts';
import {exitWithError} from './processLifecycle.ts';

try {
  await migrateDatabase(parseDatabaseUrl(process.env));
  console.log('The database is up to date.');
} catch (error) {
  exitWithError(error);
}
