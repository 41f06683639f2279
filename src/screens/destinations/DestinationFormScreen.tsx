import {type ReactElement, useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Button,
  DiscardGuard,
  FormPasswordField,
  FormScreen,
  FormTextField,
  Notice,
  OfflineBanner,
  PermissionGate,
  SegmentedControl,
} from '../../components';
import type {RootScreenProps} from '../../navigation/types';
import type {DestinationKind} from '../../services/destinations/createDestinationService';
import type {Schemas} from '../../types/api';
import {DESTINATION_KINDS, isOnDrive, isOnWebdav} from './destinationKinds';
import {DestinationQueryScreen} from './DestinationQueryScreen';
import {useDestinationForm} from './useDestinationForm';
import {useDestinationList} from './useDestinations';

const VERBATIM_INPUT = {autoCapitalize: 'none', autoCorrect: false} as const;

const LEDGER_DRIVES: Array<{value: DestinationKind; label: string}> = [
  {value: 'nextcloud_ledger', label: 'Nextcloud'},
  {value: 'webdav_ledger', label: 'WebDAV'},
];

type FormProps = RootScreenProps<'DestinationForm'> & {list: Schemas['DestinationList']};

function DestinationForm({navigation, route: {params}, list}: FormProps): ReactElement {
  const existing = list.items.find(({id}) => id === params.destinationId);
  const [kind, setKind] = useState(params.kind);
  const {form, needsClient, connected, submitForm} = useDestinationForm(kind, existing);
  const {control, formState} = form;
  const {name, explanation, addressLabel, addressPlaceholder} = DESTINATION_KINDS[kind];
  const isInbox = kind === 'bills_inbox';
  const hasConsentPage = !isInbox && !isOnWebdav(kind);
  const isReconnect = existing !== undefined;
  const isReconnected = connected?.id === params.destinationId;

  useEffect(() => {
    if (connected && isReconnected) {
      navigation.goBack();
    } else if (connected) {
      const needsSetup = connected.errorCode === 'setup_required';
      navigation.replace(needsSetup ? 'ErpnextAccounts' : 'DestinationDetail', {
        destinationId: connected.id,
      });
    }
  }, [connected, isReconnected, navigation]);

  return (
    <>
      <OfflineBanner message="You’re offline. Go online to connect a destination." />
      <FormScreen
        footer={
          <>
            {formState.errors.root?.message && (
              <Notice tone="error" message={formState.errors.root.message} />
            )}
            <Button
              title={
                hasConsentPage
                  ? `Continue to ${kind === 'erpnext' ? name : 'Nextcloud'}`
                  : 'Connect'
              }
              isLoading={formState.isSubmitting}
              onPress={submitForm}
            />
          </>
        }>
        <AppText variant="bodySmall" color="textSecondary">
          {isReconnect
            ? 'Sign in again, and we’ll send the documents that have been waiting.'
            : explanation}
        </AppText>
        {!isReconnect && LEDGER_DRIVES.some(({value}) => value === kind) && (
          <SegmentedControl
            label="Drive"
            options={LEDGER_DRIVES}
            value={kind}
            onChange={value => setKind(value)}
          />
        )}
        <FormTextField
          {...VERBATIM_INPUT}
          control={control}
          name="address"
          label={addressLabel}
          placeholder={addressPlaceholder}
          inputMode={isInbox ? 'email' : 'url'}
          readOnly={isReconnect}
          hint={
            isInbox
              ? `You’ll find it in your accounting software’s bills or receipts settings. If it only accepts known senders, add ${list.senderAddress}.`
              : undefined
          }
        />
        {needsClient && (
          <Notice
            title="This site needs an OAuth client"
            message="In ERPNext, add an OAuth Client named Slipstack with the scope “all” and this redirect URI. Then enter its ID and secret below.">
            <AppText selectable variant="bodySmall" weight="semiBold" style={styles.redirectUri}>
              {list.erpnextRedirectUri}
            </AppText>
          </Notice>
        )}
        {(needsClient || isOnWebdav(kind)) && (
          <>
            <FormTextField
              {...VERBATIM_INPUT}
              control={control}
              name="username"
              label={needsClient ? 'Client ID' : 'Username'}
              autoComplete="username"
              readOnly={isReconnect && !needsClient}
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus('password')}
            />
            <FormPasswordField
              control={control}
              name="password"
              label={needsClient ? 'Client secret' : 'Password'}
              hint={
                needsClient
                  ? undefined
                  : 'Use an app password if your drive offers one. It’s stored encrypted.'
              }
            />
          </>
        )}
        {isOnDrive(kind) && !isReconnect && (
          <FormTextField
            control={control}
            name="directory"
            label="Folder"
            hint="We’ll create it if it isn’t there."
            autoCorrect={false}
          />
        )}
      </FormScreen>
      <DiscardGuard
        hasChanges={formState.isDirty && !connected}
        message="The destination hasn’t been connected yet."
      />
    </>
  );
}

export function DestinationFormScreen(props: RootScreenProps<'DestinationForm'>): ReactElement {
  const {data} = useDestinationList();
  return (
    <PermissionGate permission="manageDestinations" subject="connecting destinations">
      {data ? (
        <DestinationForm {...props} list={data} />
      ) : (
        <DestinationQueryScreen>{() => null}</DestinationQueryScreen>
      )}
    </PermissionGate>
  );
}

const styles = StyleSheet.create({redirectUri: {width: '100%'}});
