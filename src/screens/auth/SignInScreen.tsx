import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText, BottomSheet, Icon, Notice, ScrollScreen, Touchable} from '../../components';
import {useSession} from '../../hooks/useSession';
import type {RootScreenProps} from '../../navigation/types';
import {formatServerUrl} from '../../services/session/parseServerUrl';
import {makeStyles, MIN_TOUCH_SIZE} from '../../theme';
import {EmailSignInForm} from './EmailSignInForm';
import {ProviderButtons} from './ProviderButtons';
import {ServerForm} from './ServerForm';

export function SignInScreen({navigation}: RootScreenProps<'SignIn'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {serverUrl, signOutReason} = useSession();
  const [isServerSheetVisible, setIsServerSheetVisible] = useState(false);

  return (
    <View style={[styles.screen, {paddingTop: insets.top}]}>
      <ScrollScreen contentStyle={styles.content}>
        <View style={styles.main}>
          <View style={styles.logo}>
            <Icon name="receipt-text-check" size={38} color="onPrimary" />
          </View>
          <AppText role="heading" variant="display">
            Slipstack
          </AppText>
          <AppText color="textSecondary" style={styles.tagline}>
            Scan a receipt. We read it and file it with your books.
          </AppText>
          <View style={styles.methods}>
            {signOutReason === 'deleted' && (
              <Notice tone="success" message="Your account has been deleted." />
            )}
            {signOutReason === 'expired' && (
              <Notice
                tone="warning"
                message="You’ve been signed out. Sign in again to carry on. Anything not yet sent is safe on this device."
              />
            )}
            {serverUrl && <ProviderButtons serverUrl={serverUrl} />}
            {serverUrl ? (
              <EmailSignInForm
                serverUrl={serverUrl}
                onCodeSent={email => navigation.navigate('SignInCode', {email, serverUrl})}
              />
            ) : (
              <ServerForm />
            )}
          </View>
        </View>
        {serverUrl && (
          <Touchable onPress={() => setIsServerSheetVisible(true)} style={styles.serverButton}>
            <AppText variant="caption" color="textSecondary" align="center">
              {formatServerUrl(serverUrl)} ·{' '}
              <AppText variant="caption" weight="semiBold" color="primaryText">
                Change server
              </AppText>
            </AppText>
          </Touchable>
        )}
      </ScrollScreen>
      <BottomSheet
        isVisible={isServerSheetVisible}
        title="Change server"
        onClose={() => setIsServerSheetVisible(false)}>
        <ServerForm onSaved={() => setIsServerSheetVisible(false)} />
      </BottomSheet>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  screen: {flex: 1},
  content: {maxWidth: 440, paddingHorizontal: 24},
  main: {flexGrow: 1, justifyContent: 'center', paddingVertical: 24},
  logo: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 24,
    borderRadius: 16,
    backgroundColor: colors.primary,
  },
  tagline: {marginTop: 8, lineHeight: 24},
  methods: {gap: 16, marginTop: 36},
  serverButton: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
}));
