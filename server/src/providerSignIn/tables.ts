import {index, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';
import {users} from '../auth/tables.ts';

export const SIGN_IN_PROVIDERS = ['google', 'microsoft', 'apple'] as const;

export const providerIdentities = pgTable(
  'provider_identities',
  {
    provider: text({enum: SIGN_IN_PROVIDERS}).notNull(),
    /** The provider's permanent identifier of the person. Never an e-mail address. */
    subject: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
  },
  table => [
    primaryKey({columns: [table.provider, table.subject]}),
    index('provider_identities_user_id_index').on(table.userId),
  ],
);

export type SignInProvider = (typeof SIGN_IN_PROVIDERS)[number];
