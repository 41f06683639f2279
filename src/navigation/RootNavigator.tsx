import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useOptionalWorkspace} from '../context/WorkspaceContext';
import {useSession} from '../hooks/useSession';
import {ConfirmEmailScreen} from '../screens/auth/ConfirmEmailScreen';
import {SignInCodeScreen} from '../screens/auth/SignInCodeScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {CaptureScreen} from '../screens/capture/CaptureScreen';
import {DestinationDetailScreen} from '../screens/destinations/DestinationDetailScreen';
import {DestinationFormScreen} from '../screens/destinations/DestinationFormScreen';
import {DESTINATION_KINDS} from '../screens/destinations/destinationKinds';
import {DestinationsScreen} from '../screens/destinations/DestinationsScreen';
import {ErpnextAccountsScreen} from '../screens/destinations/ErpnextAccountsScreen';
import {DocumentDetailScreen} from '../screens/documents/detail/DocumentDetailScreen';
import {ImapFormScreen} from '../screens/mailboxes/ImapFormScreen';
import {MailboxDetailScreen} from '../screens/mailboxes/MailboxDetailScreen';
import {MailboxesScreen} from '../screens/mailboxes/MailboxesScreen';
import {DeleteAccountScreen} from '../screens/settings/DeleteAccountScreen';
import {LicencesScreen} from '../screens/settings/LicencesScreen';
import {AccessHistoryScreen} from '../screens/team/AccessHistoryScreen';
import {OwnAccessScreen} from '../screens/team/OwnAccessScreen';
import {ScopePreviewScreen} from '../screens/team/ScopePreviewScreen';
import {TeamScreen} from '../screens/team/TeamScreen';
import {FONTS, useColors} from '../theme';
import {createPermissionLayout} from './createPermissionLayout';
import {TabNavigator} from './TabNavigator';
import type {RootStackParamList} from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const teamLayout = createPermissionLayout('manageTeam', 'managing the team');
const mailboxLayout = createPermissionLayout('manageMailboxes', 'mailboxes');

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
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} options={{headerShown: false}} />
          <Stack.Screen
            name="DeleteAccount"
            component={DeleteAccountScreen}
            options={{title: 'Delete account'}}
          />
          <Stack.Screen
            name="Licences"
            component={LicencesScreen}
            options={{title: 'Open-source licences'}}
          />
        </>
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
          <Stack.Screen name="Team" component={TeamScreen} layout={teamLayout} />
          <Stack.Screen
            name="ScopePreview"
            component={ScopePreviewScreen}
            layout={teamLayout}
            options={{title: 'What they see'}}
          />
          <Stack.Screen
            name="AccessHistory"
            component={AccessHistoryScreen}
            layout={teamLayout}
            options={{title: 'Access history'}}
          />
          <Stack.Screen
            name="OwnAccess"
            component={OwnAccessScreen}
            options={{title: 'Your access'}}
          />
          <Stack.Screen name="Mailboxes" component={MailboxesScreen} layout={mailboxLayout} />
          <Stack.Screen
            name="MailboxDetail"
            component={MailboxDetailScreen}
            layout={mailboxLayout}
            options={{title: 'Mailbox'}}
          />
          <Stack.Screen
            name="ImapForm"
            component={ImapFormScreen}
            layout={mailboxLayout}
            options={{title: 'IMAP mailbox'}}
          />
          <Stack.Screen name="Destinations" component={DestinationsScreen} />
          <Stack.Screen
            name="DestinationDetail"
            component={DestinationDetailScreen}
            options={{title: 'Destination'}}
          />
          <Stack.Screen
            name="DestinationForm"
            component={DestinationFormScreen}
            options={({route}) => ({title: DESTINATION_KINDS[route.params.kind].name})}
          />
          <Stack.Screen
            name="ErpnextAccounts"
            component={ErpnextAccountsScreen}
            options={{title: 'Company and accounts'}}
          />
          <Stack.Screen
            name="Capture"
            component={CaptureScreen}
            options={{
              headerShown: false,
              // Not a native modal: iOS could not present the share confirmation above one.
              gestureEnabled: false,
              animation: 'slide_from_bottom',
            }}
          />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
