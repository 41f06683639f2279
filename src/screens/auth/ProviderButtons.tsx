import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText, Button, Notice, Skeleton} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {makeStyles, RADIUS} from '../../theme';
import {PROVIDER_NAMES, useProviderSignIn} from './useProviderSignIn';

const BUTTON_HEIGHT = 50;

/** One button for each provider that the server at `serverUrl` has configured. */
export function ProviderButtons({serverUrl}: {serverUrl: string}): ReactElement | null {
  const styles = useStyles();
  const {providerSignInApi} = useServices();
  const providers = useQuery({
    queryKey: ['signInProviders', serverUrl],
    queryFn: () => providerSignInApi.listProviders(serverUrl),
  });
  const {startSignIn, pendingName, errorMessage} = useProviderSignIn(serverUrl);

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
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      {providers.data?.map(provider => (
        <Button
          key={provider}
          title={`Continue with ${PROVIDER_NAMES[provider]}`}
          icon={provider}
          variant="outline"
          isLoading={pendingName === PROVIDER_NAMES[provider]}
          isDisabled={pendingName !== null && pendingName !== PROVIDER_NAMES[provider]}
          onPress={() => startSignIn(provider)}
        />
      )) ??
        Object.keys(PROVIDER_NAMES).map(key => (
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
