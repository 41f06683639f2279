import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useServices} from '../../context/ServicesContext';
import {getErrorMessage} from '../../services/api/getErrorMessage';
import type {SignInProvider} from '../../services/api/providerSignInApi';
import {CONSENT_MESSAGES} from '../../services/consent/createConsentService';
import type {Schemas} from '../../types/api';

export const PROVIDER_NAMES: Record<SignInProvider, string> = {
  google: 'Google',
  microsoft: 'Microsoft',
  apple: 'Apple',
};

interface SignInAttempt {
  /** The screen's `serverUrl` can change during the attempt. */
  issuerUrl: string;
  providerName: string;
  getResult(): Promise<Schemas['ProviderSignInResult'] | null>;
}

interface ProviderSignIn {
  startSignIn(provider: SignInProvider): void;
  /** The name of the provider whose sign-in is in progress. */
  pendingName: string | null;
  errorMessage: string | null;
}

/** Also completes a sign-in during which the system ended the app. */
export function useProviderSignIn(serverUrl: string): ProviderSignIn {
  const navigation = useNavigation();
  const {consent, providerSignInApi, session} = useServices();
  const recoveryKey = `sign-in:${serverUrl}`;
  const {mutate, isPending, variables, error} = useMutation({
    async mutationFn({issuerUrl, providerName, getResult}: SignInAttempt) {
      const result = await getResult();
      if (result?.outcome === 'signed_in') {
        await session.completeSignIn(result, issuerUrl);
      } else if (result) {
        const {email, linkToken} = result;
        navigation.navigate('ConfirmEmail', {serverUrl: issuerUrl, providerName, email, linkToken});
      }
    },
  });

  useEffect(
    () =>
      consent.subscribeToRecoveredFlow(recoveryKey, ({title, proof}) =>
        mutate({
          issuerUrl: serverUrl,
          providerName: title,
          getResult: () => providerSignInApi.completeSignIn(serverUrl, proof),
        }),
      ),
    [consent, mutate, providerSignInApi, recoveryKey, serverUrl],
  );

  function startSignIn(provider: SignInProvider): void {
    const providerName = PROVIDER_NAMES[provider];
    mutate({
      issuerUrl: serverUrl,
      providerName,
      getResult: () =>
        consent.requestConsent({
          title: providerName,
          recoveryKey,
          start: codeChallenge => providerSignInApi.startSignIn(serverUrl, provider, codeChallenge),
          complete: proof => providerSignInApi.completeSignIn(serverUrl, proof),
        }),
    });
  }

  return {
    startSignIn,
    pendingName: isPending ? variables.providerName : null,
    errorMessage: error && getErrorMessage(error, CONSENT_MESSAGES),
  };
}
