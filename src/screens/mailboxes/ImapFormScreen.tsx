import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactElement, useEffect, useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {
  Button,
  CardGroup,
  DiscardGuard,
  FormPasswordField,
  FormScreen,
  FormTextField,
  Notice,
  OfflineBanner,
  SwitchRow,
} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {useWorkspace} from '../../context/WorkspaceContext';
import type {RootScreenProps} from '../../navigation/types';
import {imapFormSchema, SSL_PORT, STARTTLS_PORT} from './imapFormSchema';
import {describeConnectFailure, getConnectionProblem} from './mailboxMessages';

const VERBATIM_INPUT = {
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} as const;

export function ImapFormScreen({navigation, route}: RootScreenProps<'ImapForm'>): ReactElement {
  const {account} = route.params;
  const {mailboxes} = useServices();
  const {id: workspaceId} = useWorkspace();
  const showToast = useToast();
  const [connectedId, setConnectedId] = useState<string | null>(null);
  const {control, handleSubmit, setError, setFocus, setValue, getValues, formState} = useForm({
    resolver: zodResolver(imapFormSchema),
    defaultValues: {
      user: '',
      host: '',
      useSsl: true,
      ...account,
      password: '',
      port: String(account?.port ?? SSL_PORT),
    },
  });
  const sslField = useController({control, name: 'useSsl'}).field;

  useEffect(() => {
    if (connectedId !== null) {
      // Replaces this screen when the stack has no detail screen to return to.
      navigation.popTo('MailboxDetail', {mailboxId: connectedId});
    }
  }, [connectedId, navigation]);

  function changeSsl(useSsl: boolean): void {
    sslField.onChange(useSsl);
    if ([SSL_PORT, STARTTLS_PORT].includes(getValues('port'))) {
      setValue('port', useSsl ? SSL_PORT : STARTTLS_PORT, {shouldValidate: true});
    }
  }

  const connectMailbox = handleSubmit(async values => {
    try {
      const mailbox = await mailboxes.connectImap({workspaceId, ...values});
      showToast(`${mailbox.address} is connected.`, {tone: 'success'});
      setConnectedId(mailbox.id);
    } catch (error) {
      const problem = getConnectionProblem(error);
      const field = (['host', 'port', 'password'] as const).find(name => name === problem?.field);
      const message = describeConnectFailure(error, 'imap');
      setError(field ?? 'root', {message}, {shouldFocus: true});
    }
  });

  return (
    <>
      <OfflineBanner message="You’re offline. Go online to connect a mailbox." />
      <FormScreen
        footer={
          <>
            {formState.errors.root?.message && (
              <Notice tone="error" message={formState.errors.root.message} />
            )}
            <Button
              title={formState.isSubmitting ? 'Testing the connection…' : 'Connect'}
              isLoading={formState.isSubmitting}
              onPress={connectMailbox}
            />
          </>
        }>
        <FormTextField
          {...VERBATIM_INPUT}
          control={control}
          name="user"
          label="Email address or username"
          inputMode="email"
          autoComplete="username"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormPasswordField
          {...VERBATIM_INPUT}
          control={control}
          name="password"
          label="Password"
          hint="Use an app password if your provider offers one. It’s stored encrypted."
          onSubmitEditing={() => setFocus('host')}
        />
        <FormTextField
          {...VERBATIM_INPUT}
          control={control}
          name="host"
          label="IMAP server"
          placeholder="imap.example.com"
          inputMode="url"
          onSubmitEditing={() => setFocus('port')}
        />
        <FormTextField control={control} name="port" label="Port" inputMode="numeric" />
        <CardGroup>
          <SwitchRow
            icon="lock-outline"
            title="Use SSL"
            subtitle={
              sslField.value ? 'Right for most providers' : 'We’ll encrypt with STARTTLS instead'
            }
            value={sslField.value}
            onValueChange={changeSsl}
          />
        </CardGroup>
      </FormScreen>
      <DiscardGuard
        hasChanges={formState.isDirty && connectedId === null}
        message="The mailbox hasn’t been connected yet."
      />
    </>
  );
}
