import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useOptionalWorkspace} from '../context/WorkspaceContext';
import {useSession} from '../hooks/useSession';
import {ConfirmEmailScreen} from '../screens/auth/ConfirmEmailScreen';
import {SignInCodeScreen} from '../screens/auth/SignInCodeScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {CaptureScreen} from '../screens/capture/CaptureScreen';
import {DocumentDetailScreen} from '../screens/documents/detail/DocumentDetailScreen';
import {ImapFormScreen} from '../screens/mailboxes/ImapFormScreen';
import {MailboxDetailScreen} from '../screens/mailboxes/MailboxDetailScreen';
import {MailboxesScreen} from '../screens/mailboxes/MailboxesScreen';
import {FONTS, useColors} from '../theme';
import {TabNavigator} from './TabNavigator';
import type {RootStackParamList} from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const colors = useColors();
  const {account} = useSession();
  const workspace = useOptionalWorkspace();
  return (
    <Stack.Navigator
      screenOptions={{
        headerStyle: {backgroundColor: colors.primary},
        headerTintColor: colors.onPrimary,
        headerTitleStyle: {fontFamily: FONTS.semiBold, fontSize: 18},
        headerBackButtonDisplayMode: 'minimal',
        headerShadowVisible: false,
      }}>
      {account ? (
        <Stack.Screen name="Tabs" component={TabNavigator} options={{headerShown: false}} />
      ) : (
        <Stack.Group screenOptions={{contentStyle: {backgroundColor: colors.card}}}>
          <Stack.Screen name="SignIn" component={SignInScreen} options={{headerShown: false}} />
          <Stack.Screen
            name="SignInCode"
            component={SignInCodeScreen}
            options={{title: 'Sign in'}}
          />
          <Stack.Screen
            name="ConfirmEmail"
            component={ConfirmEmailScreen}
            options={{title: 'Sign in'}}
          />
        </Stack.Group>
      )}
      {workspace && (
        // These screens close when the active workspace changes or is removed.
        <Stack.Group navigationKey={workspace.id}>
          <Stack.Screen name="DocumentDetail" component={DocumentDetailScreen} />
          <Stack.Screen name="Mailboxes" component={MailboxesScreen} />
          <Stack.Screen
            name="MailboxDetail"
            component={MailboxDetailScreen}
            options={{title: 'Mailbox'}}
          />
          <Stack.Screen
            name="ImapForm"
            component={ImapFormScreen}
            options={{title: 'IMAP mailbox'}}
          />
          <Stack.Screen
            name="Capture"
            component={CaptureScreen}
            options={{
              headerShown: false,
              presentation: 'fullScreenModal',
              animation: 'slide_from_bottom',
            }}
          />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
