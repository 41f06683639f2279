import {z} from 'zod';
import type {ServerContext} from '../../../context.ts';
import type {CompanyChoice} from '../../schemas.ts';
import type {DestinationRow} from '../../tables.ts';
import {createFrappeClient} from './frappeClient.ts';

const companySchema = z.object({name: z.string(), default_currency: z.string()});

const accountSchema = z.object({
  name: z.string(),
  company: z.string(),
  root_type: z.string().nullable(),
  account_type: z.string().nullable(),
});

/** The account types for a tax row. */
const TAX_ACCOUNT_TYPES = ['Tax', 'Chargeable'];

export async function listAccountChoices(
  context: ServerContext,
  destination: DestinationRow,
): Promise<CompanyChoice[]> {
  const client = createFrappeClient(context, destination);
  const companies = await client.listRecords('Company', [], companySchema);
  const accounts = await client.listRecords(
    'Account',
    [
      ['is_group', '=', 0],
      ['disabled', '=', 0],
    ],
    accountSchema,
  );
  return companies.map(({name, default_currency}) => {
    const companyAccounts = accounts.filter(account => account.company === name);
    return {
      name,
      currency: default_currency,
      expenseAccounts: companyAccounts
        .filter(account => account.root_type === 'Expense')
        .map(account => account.name),
      taxAccounts: companyAccounts
        .filter(account => TAX_ACCOUNT_TYPES.includes(account.account_type ?? ''))
        .map(account => account.name),
    };
  });
}
