import {randomBytes} from 'node:crypto';
import type {TestProject} from 'vitest/node';
import {createNamedDatabase, dropNamedDatabase} from '../../dev/databases.ts';
import {migrateDatabase} from '../../src/db/migrations.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database per run. Each test server works in a copy of it. */
export async function setup(project: TestProject) {
  const templateDatabaseName = `slipstack_test_${randomBytes(6).toString('hex')}`;
  const dropTemplate = () => dropNamedDatabase(templateDatabaseName);
  const databaseUrl = await createNamedDatabase(templateDatabaseName);
  try {
    await migrateDatabase(databaseUrl);
  } catch (error) {
    await dropTemplate();
    throw error;
  }
  project.provide('templateDatabaseName', templateDatabaseName);
  return dropTemplate;
}
