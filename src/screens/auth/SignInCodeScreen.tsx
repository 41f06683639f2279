import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {AppText, Button, ScrollScreen, TextField} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {useCountdown} from '../../hooks/useCountdown';
import type {RootScreenProps} from '../../navigation/types';
import {FONTS} from '../../theme';
import {getSignInErrorMessage} from './signInMessages';

const CODE_LENGTH = 6;
const RESEND_DELAY_MS = 30_000;

export function SignInCodeScreen({route}: RootScreenProps<'SignInCode'>): ReactElement {
  const {email, serverUrl, linkToken} = route.params;
  const {authApi, providerSignInApi, session} = useServices();
  const showToast = useToast();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [resendAtMs, setResendAtMs] = useState(() => Date.now() + RESEND_DELAY_MS);
  const resendSeconds = useCountdown(resendAtMs);

  const verification = useMutation({
    mutationFn: async (typedCode: string) =>
      session.completeSignIn(
        linkToken
          ? await providerSignInApi.confirmSignIn(serverUrl, {linkToken, email, code: typedCode})
          : await authApi.verifyCode(serverUrl, email, typedCode),
        serverUrl,
      ),
    onError: error => setErrorMessage(getSignInErrorMessage(error)),
  });
  const resending = useMutation({
    mutationFn: () => authApi.requestCode(serverUrl, email),
    onError: error => setErrorMessage(getSignInErrorMessage(error)),
    onSuccess() {
      setCode('');
      setErrorMessage(undefined);
      setResendAtMs(Date.now() + RESEND_DELAY_MS);
      showToast('We’ve sent a new code.', {tone: 'success'});
    },
  });

  function submitCode(typedCode: string): void {
    if (typedCode.length < CODE_LENGTH) {
      setErrorMessage(`Enter all ${CODE_LENGTH} digits.`);
    } else if (!verification.isPending) {
      setErrorMessage(undefined);
      verification.mutate(typedCode);
    }
  }

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits !== code) {
      setCode(digits);
      setErrorMessage(undefined);
      if (digits.length === CODE_LENGTH) {
        submitCode(digits);
      }
    }
  }

  return (
    <ScrollScreen contentStyle={styles.content}>
      <AppText role="heading" variant="title">
        Check your email
      </AppText>
      <AppText color="textSecondary">
        We sent a {CODE_LENGTH}-digit code to <AppText weight="semiBold">{email}</AppText>. It works
        for 10 minutes.
      </AppText>
      <TextField
        label="Code"
        value={code}
        error={errorMessage}
        onChangeText={changeCode}
        onSubmitEditing={() => submitCode(code)}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        containerStyle={styles.field}
        style={styles.code}
      />
      <Button title="Sign in" isLoading={verification.isPending} onPress={() => submitCode(code)} />
      {resendSeconds > 0 ? (
        <AppText
          variant="bodySmall"
          color="textSecondary"
          align="center"
          isTabular
          style={styles.countdown}>
          You can ask for a new code in {resendSeconds} s
        </AppText>
      ) : (
        <Button
          title="Send a new code"
          variant="text"
          isLoading={resending.isPending}
          onPress={() => resending.mutate()}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: {maxWidth: 440, gap: 12, paddingHorizontal: 24, paddingTop: 32},
  field: {marginTop: 12},
  code: {fontFamily: FONTS.semiBold, fontSize: 30, letterSpacing: 8, textAlign: 'center'},
  countdown: {paddingVertical: 12},
});
