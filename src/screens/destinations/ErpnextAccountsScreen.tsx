import {useQuery} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Button,
  CardGroup,
  EmptyState,
  Notice,
  PermissionGate,
  QueryScreen,
} from '../../components';
import {useServices} from '../../context/ServicesContext';
import type {RootScreenProps} from '../../navigation/types';
import type {Schemas} from '../../types/api';
import {ChoiceRow} from './ChoiceRow';
import {getConnectionErrorCode, getDestinationErrorMessage} from './destinationMessages';
import {useDestinationList, useDestinationMutation} from './useDestinations';

type Accounts = Schemas['ErpnextAccounts'];

interface AccountsFormProps {
  destinationId: string;
  companies: Array<Schemas['CompanyChoice']>;
  onSaved(): void;
}

/** Returns `value` if it is one of `options`, or else the only option. */
function resolveChoice(options: string[], value: string | undefined): string | undefined {
  return options.length === 1 ? options[0] : options.find(option => option === value);
}

function AccountsForm({destinationId, companies, onSaved}: AccountsFormProps): ReactElement {
  const {destinations} = useServices();
  const saved = useDestinationList().data?.items.find(({id}) => id === destinationId)?.accounts;
  const [changes, setChanges] = useState<Partial<Accounts>>({});
  const saving = useDestinationMutation((accounts: Accounts) =>
    destinations.updateDestination(destinationId, {accounts}),
  );
  const chosen = {...saved, ...changes};
  const companyNames = companies.map(({name}) => name);
  const company = resolveChoice(companyNames, chosen.company);
  const {expenseAccounts = [], taxAccounts = []} =
    companies.find(({name}) => name === company) ?? {};
  const expenseAccount = resolveChoice(expenseAccounts, chosen.expenseAccount);
  const taxAccount = resolveChoice(taxAccounts, chosen.taxAccount);
  const accounts =
    company && expenseAccount && taxAccount ? {company, expenseAccount, taxAccount} : null;

  return (
    <>
      <AppText variant="bodySmall" color="textSecondary">
        Choose where new drafts are booked. You can still change the accounts on each draft in
        ERPNext.
      </AppText>
      <CardGroup>
        <ChoiceRow
          label="Company"
          icon="domain"
          options={companyNames}
          value={company}
          onChange={value => setChanges({company: value})}
        />
        <ChoiceRow
          label="Expense account"
          icon="book-open-variant"
          options={expenseAccounts}
          value={expenseAccount}
          onChange={value => setChanges({...changes, expenseAccount: value})}
        />
        <ChoiceRow
          label="Tax account"
          icon="percent-outline"
          options={taxAccounts}
          value={taxAccount}
          onChange={value => setChanges({...changes, taxAccount: value})}
        />
      </CardGroup>
      {company && (expenseAccounts.length === 0 || taxAccounts.length === 0) && (
        <Notice
          tone="warning"
          message="This company needs an expense account and a tax account. Add them in ERPNext, then pull down to refresh."
        />
      )}
      <Button
        title="Save"
        isDisabled={!accounts}
        isLoading={saving.isPending}
        onPress={() => accounts && saving.mutate(accounts, {onSuccess: onSaved})}
      />
    </>
  );
}

export function ErpnextAccountsScreen({
  navigation,
  route,
}: RootScreenProps<'ErpnextAccounts'>): ReactElement {
  const {destinationId} = route.params;
  const {destinations} = useServices();
  const query = useQuery({
    queryKey: ['erpnext-companies', destinationId],
    queryFn: () => destinations.listCompanies(destinationId),
  });
  // Replaces this screen when the stack has no detail screen to return to.
  const showDetail = (): void => navigation.popTo('DestinationDetail', {destinationId});
  const hasConnectionError = getConnectionErrorCode(query.error) !== null;

  return (
    <PermissionGate permission="manageDestinations" subject="changing destinations">
      <QueryScreen
        query={hasConnectionError ? {...query, data: []} : query}
        offlineMessage="You’re offline. Go online to choose accounts."
        contentStyle={styles.content}>
        {companies =>
          companies.length > 0 ? (
            <AccountsForm
              destinationId={destinationId}
              companies={companies}
              onSaved={showDetail}
            />
          ) : (
            <EmptyState
              icon="domain-off"
              title="No companies to show"
              message={
                query.error
                  ? getDestinationErrorMessage(query.error)
                  : 'The connected ERPNext account can’t see any company.'
              }>
              <Button title="Retry" isLoading={query.isFetching} onPress={query.refetch} />
              <Button title="View the connection" variant="text" onPress={showDetail} />
            </EmptyState>
          )
        }
      </QueryScreen>
    </PermissionGate>
  );
}

const styles = StyleSheet.create({content: {gap: 16}});
