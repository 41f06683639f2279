import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText, ScrollScreen} from '../../components';
import type {RootScreenProps} from '../../navigation/types';
import {EmailSignInForm} from './EmailSignInForm';

/** Follows a provider sign-in that gave no address, or one that the provider has not verified. */
export function ConfirmEmailScreen({
  route,
  navigation,
}: RootScreenProps<'ConfirmEmail'>): ReactElement {
  const {serverUrl, providerName, email: proposedEmail, linkToken} = route.params;
  return (
    <ScrollScreen contentStyle={styles.content}>
      <AppText role="heading" variant="title">
        Confirm your email
      </AppText>
      <AppText color="textSecondary" style={styles.explanation}>
        {providerName}{' '}
        {proposedEmail ? 'can’t confirm that this address is yours' : 'didn’t share your address'},
        so we’ll email you a code. You only need to do this once.
      </AppText>
      <EmailSignInForm
        serverUrl={serverUrl}
        initialEmail={proposedEmail ?? ''}
        onCodeSent={email => navigation.navigate('SignInCode', {email, serverUrl, linkToken})}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: {maxWidth: 440, paddingHorizontal: 24, paddingTop: 32},
  explanation: {marginTop: 12, marginBottom: 24},
});
