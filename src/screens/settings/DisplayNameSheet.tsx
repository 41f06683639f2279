import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {z} from 'zod';
import {MAX_NAME_LENGTH} from '../../../server/src/domain/limits';
import {BottomSheet, Button, FormTextField} from '../../components';
import {useAccount} from '../../context/AccountContext';
import {useServices} from '../../context/ServicesContext';
import {getErrorMessage} from '../../services/api/getErrorMessage';

const formSchema = z.object({
  displayName: z
    .string()
    .trim()
    .min(1, 'Enter your name.')
    .max(MAX_NAME_LENGTH, `Use up to ${MAX_NAME_LENGTH} characters.`),
});

function DisplayNameForm({onSaved}: {onSaved(): void}): ReactElement {
  const {accountService} = useServices();
  const {control, handleSubmit, setError, formState} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {displayName: useAccount().user.displayName},
  });

  const saveName = handleSubmit(({displayName}) =>
    accountService
      .renameUser(displayName)
      .then(onSaved, error => setError('displayName', {message: getErrorMessage(error)})),
  );

  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="displayName"
        label="Display name"
        hint="Your team and support see this name."
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => saveName()}
      />
      <Button title="Save" isLoading={formState.isSubmitting} onPress={saveName} />
    </View>
  );
}

export function DisplayNameSheet({
  isVisible,
  onClose,
}: {
  isVisible: boolean;
  onClose(): void;
}): ReactElement {
  return (
    <BottomSheet isVisible={isVisible} title="Your name" onClose={onClose}>
      <DisplayNameForm onSaved={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({form: {gap: 16}});
