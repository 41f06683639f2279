import {type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Button, FormTextField} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {getErrorMessage} from '../../services/api/getErrorMessage';
import {parseServerUrl} from '../../services/session/parseServerUrl';

const ADDRESS_MESSAGES = {
  malformed: 'Enter an address such as books.company.com.',
  insecure: 'Use an https:// address, so that your documents travel encrypted.',
};

const NOT_SLIPSTACK_MESSAGE = 'That address isn’t a Slipstack server. Check it and try again.';
const CONNECTION_MESSAGES = {
  network_error: 'Can’t reach that address. Check it and your connection.',
  not_found: NOT_SLIPSTACK_MESSAGE,
  unexpected_response: NOT_SLIPSTACK_MESSAGE,
};

/** Stores a server address once a server has answered there. */
export function ServerForm({onSaved}: {onSaved?(): void}): ReactElement {
  const {authApi, session} = useServices();
  const {control, handleSubmit, setError, formState} = useForm({
    defaultValues: {address: session.getState().serverUrl ?? ''},
  });

  const saveAddress = handleSubmit(async ({address}) => {
    const result = parseServerUrl(address);
    if ('error' in result) {
      setError('address', {message: ADDRESS_MESSAGES[result.error]});
      return;
    }
    try {
      await authApi.checkServer(result.serverUrl);
      await session.setServerUrl(result.serverUrl);
      onSaved?.();
    } catch (error) {
      setError('address', {message: getErrorMessage(error, CONNECTION_MESSAGES)});
    }
  });

  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="address"
        label="Server address"
        hint="The address at which your team opens Slipstack on the web."
        placeholder="books.company.com"
        inputMode="url"
        autoComplete="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => saveAddress()}
      />
      <Button title="Use this server" isLoading={formState.isSubmitting} onPress={saveAddress} />
    </View>
  );
}

const styles = StyleSheet.create({form: {gap: 16}});
