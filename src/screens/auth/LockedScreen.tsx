import type {ReactElement} from 'react';
import {Button, EmptyState, ScrollScreen} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {runDetached} from '../../utils/logError';

/** Shown when the stored token cannot be read. */
export function LockedScreen(): ReactElement {
  const {session} = useServices();
  return (
    <ScrollScreen>
      <EmptyState
        icon="lock-outline"
        title="Unlock to carry on"
        message="Slipstack can’t read your sign-in while this device is locked. Your scans are safe.">
        <Button title="Try again" onPress={session.restoreSession} />
        <Button
          title="Sign in again"
          variant="tinted"
          onPress={() => runDetached('Signing out', session.signOut())}
        />
      </EmptyState>
    </ScrollScreen>
  );
}
