import {type ReactElement, useState} from 'react';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  AppText,
  Button,
  EmptyState,
  Icon,
  IconButton,
  KeyboardAvoidingContainer,
  ScrollScreen,
} from '../../components';
import {useServices} from '../../context/ServicesContext';
import type {ConsentPage} from '../../services/consent/createConsentService';
import {CONSENT_RETURN_URL} from '../../services/consent/parseReturnLink';
import {makeStyles} from '../../theme';

/** An in-app browser that always shows which site is asking for a password. */
export function ConsentBrowser({page}: {page: ConsentPage}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {WebPageView} = useServices().platform.browser;
  const [currentUrl, setCurrentUrl] = useState(page.url);
  const [hasFailed, setHasFailed] = useState(false);
  const {host, protocol} = new URL(currentUrl);
  const isSecure = protocol === 'https:';

  return (
    <View style={[styles.screen, {paddingBottom: insets.bottom}]}>
      <StatusBar barStyle="light-content" />
      <View style={[styles.header, {paddingTop: insets.top + 4, paddingLeft: insets.left + 4}]}>
        <IconButton icon="close" label="Close" color="onPrimary" onPress={page.cancel} />
        <View style={styles.titles}>
          <AppText role="heading" variant="bodyStrong" color="onPrimary" numberOfLines={1}>
            {page.title}
          </AppText>
          <View style={styles.address}>
            <Icon
              name={isSecure ? 'lock' : 'lock-open-variant-outline'}
              label={isSecure ? 'Secure' : 'Not secure'}
              size={13}
              color="onPrimary"
            />
            <AppText
              variant="caption"
              color="onPrimary"
              numberOfLines={1}
              ellipsizeMode="head"
              style={styles.host}>
              {host}
            </AppText>
          </View>
        </View>
      </View>
      {hasFailed ? (
        <ScrollScreen>
          <EmptyState
            icon="cloud-off-outline"
            title="Couldn’t open the page"
            message="Check your connection and try again.">
            <Button
              title="Retry"
              icon="refresh"
              variant="tinted"
              onPress={() => setHasFailed(false)}
            />
          </EmptyState>
        </ScrollScreen>
      ) : (
        <KeyboardAvoidingContainer coveredInset={insets.bottom}>
          <WebPageView
            url={page.url}
            returnUrlPrefix={CONSENT_RETURN_URL}
            onReturn={page.handleReturn}
            onNavigate={setCurrentUrl}
            onError={() => setHasFailed(true)}
          />
        </KeyboardAvoidingContainer>
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.card},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingBottom: 8,
    paddingRight: 16,
    backgroundColor: colors.primary,
  },
  titles: {flex: 1},
  address: {flexDirection: 'row', alignItems: 'center', gap: 4},
  host: {flexShrink: 1},
}));
