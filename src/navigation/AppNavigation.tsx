import {NavigationContainer} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {StatusBar} from 'react-native';
import {AccountContext} from '../context/AccountContext';
import {WorkspaceContext} from '../context/WorkspaceContext';
import {useSession} from '../hooks/useSession';
import {LockedScreen} from '../screens/auth/LockedScreen';
import {navigationRef} from './navigationRef';
import {RootNavigator} from './RootNavigator';
import {SignedInOverlays} from './SignedInOverlays';
import {useNavigationTheme} from './useNavigationTheme';

function Navigation({isSignedIn}: {isSignedIn: boolean}): ReactElement {
  const theme = useNavigationTheme();
  const [isScreenPushed, setIsScreenPushed] = useState(false);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onStateChange={state => setIsScreenPushed(Boolean(state?.index))}>
      <StatusBar barStyle={theme.dark || isScreenPushed ? 'light-content' : 'dark-content'} />
      {isSignedIn ? (
        <SignedInOverlays>
          <RootNavigator />
        </SignedInOverlays>
      ) : (
        <RootNavigator />
      )}
    </NavigationContainer>
  );
}

/** Selects the screens for the session's state. A change of account discards all screen state. */
export function AppNavigation(): ReactElement | null {
  const {status, account, workspaces, activeWorkspaceId} = useSession();
  if (status === 'restoring') {
    return null;
  }
  if (status === 'locked') {
    return <LockedScreen />;
  }
  return (
    <AccountContext value={account}>
      <WorkspaceContext value={workspaces?.find(({id}) => id === activeWorkspaceId) ?? null}>
        <Navigation key={account?.key} isSignedIn={account !== null} />
      </WorkspaceContext>
    </AccountContext>
  );
}
