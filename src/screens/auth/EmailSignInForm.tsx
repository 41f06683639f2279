import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {z} from 'zod';
import {Button, FormTextField} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {emailSchema} from '../../utils/emailSchema';
import {getSignInErrorMessage} from './signInMessages';

const formSchema = z.object({email: emailSchema});

interface EmailSignInFormProps {
  serverUrl: string;
  initialEmail?: string;
  onCodeSent(email: string): void;
}

export function EmailSignInForm({
  serverUrl,
  initialEmail = '',
  onCodeSent,
}: EmailSignInFormProps): ReactElement {
  const {authApi} = useServices();
  const {control, handleSubmit, setError, formState} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {email: initialEmail},
  });

  const requestCode = handleSubmit(async ({email}) => {
    try {
      await authApi.requestCode(serverUrl, email);
      onCodeSent(email);
    } catch (error) {
      setError('email', {message: getSignInErrorMessage(error)});
    }
  });

  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="email"
        label="Work email"
        isLabelHidden
        placeholder="Work email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => !formState.isSubmitting && requestCode()}
      />
      <Button title="Email me a code" isLoading={formState.isSubmitting} onPress={requestCode} />
    </View>
  );
}

const styles = StyleSheet.create({form: {gap: 12}});
