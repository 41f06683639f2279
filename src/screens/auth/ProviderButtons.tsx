import {useNavigation} from '@react-navigation/native';
import {useMutation, useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText, Button, type IconName, Notice, Skeleton} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {getErrorMessage} from '../../services/api/getErrorMessage';
import type {SignInProvider} from '../../services/api/providerSignInApi';
import {CONSENT_MESSAGES} from '../../services/consent/createConsentService';
import {makeStyles, RADIUS} from '../../theme';

const PROVIDERS: Record<SignInProvider, {name: string; icon: IconName}> = {
  google: {name: 'Google', icon: 'google'},
  microsoft: {name: 'Microsoft', icon: 'microsoft'},
  apple: {name: 'Apple', icon: 'apple'},
};
const BUTTON_HEIGHT = 50;

/** One button for each provider that the server at `serverUrl` has configured. */
export function ProviderButtons({serverUrl}: {serverUrl: string}): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const {consent, providerSignInApi, session} = useServices();
  const providers = useQuery({
    queryKey: ['signInProviders', serverUrl],
    queryFn: () => providerSignInApi.listProviders(serverUrl),
  });
  const signIn = useMutation({
    async mutationFn(provider: SignInProvider) {
      const providerName = PROVIDERS[provider].name;
      const result = await consent.requestConsent({
        title: providerName,
        start: codeChallenge => providerSignInApi.startSignIn(serverUrl, provider, codeChallenge),
        complete: proof => providerSignInApi.completeSignIn(serverUrl, proof),
      });
      if (result?.outcome === 'signed_in') {
        await session.completeSignIn(result);
      } else if (result) {
        const {email, linkToken} = result;
        navigation.navigate('ConfirmEmail', {serverUrl, providerName, email, linkToken});
      }
    },
  });

  if (providers.isLoadingError) {
    return (
      <Button
        title="Show other ways to sign in"
        icon="refresh"
        variant="text"
        isLoading={providers.isFetching}
        onPress={() => providers.refetch()}
      />
    );
  }
  if (providers.data?.length === 0) {
    return null;
  }
  return (
    <View style={styles.buttons}>
      {signIn.error && (
        <Notice tone="error" message={getErrorMessage(signIn.error, CONSENT_MESSAGES)} />
      )}
      {providers.data?.map(provider => (
        <Button
          key={provider}
          title={`Continue with ${PROVIDERS[provider].name}`}
          icon={PROVIDERS[provider].icon}
          variant="outline"
          isLoading={signIn.isPending && signIn.variables === provider}
          isDisabled={signIn.isPending && signIn.variables !== provider}
          onPress={() => signIn.mutate(provider)}
        />
      )) ??
        Object.keys(PROVIDERS).map(key => (
          <Skeleton key={key} height={BUTTON_HEIGHT} radius={RADIUS.card} />
        ))}
      <View style={styles.divider}>
        <View style={styles.line} />
        <AppText variant="bodySmall" color="textSecondary">
          or
        </AppText>
        <View style={styles.line} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  buttons: {gap: 12},
  divider: {flexDirection: 'row', alignItems: 'center', gap: 12, marginTop: 4},
  line: {flex: 1, height: 1, backgroundColor: colors.border},
}));
