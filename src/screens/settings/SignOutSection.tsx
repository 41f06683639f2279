import {type ReactElement, useState, useSyncExternalStore} from 'react';
import {StyleSheet} from 'react-native';
import {CardGroup, ConfirmSheet, ListRow, Notice} from '../../components';
import {useAccount} from '../../context/AccountContext';
import {useServices} from '../../context/ServicesContext';
import {useOutboxEntryCount} from '../../hooks/useOutboxEntryCount';
import {formatCount} from '../../utils/formatCount';
import {runDetached} from '../../utils/logError';

export function SignOutSection(): ReactElement {
  const {scanner, session, uploadQueue} = useServices();
  const draftCount = scanner.getDraftCount(useAccount().key);
  const unsentCount = useSyncExternalStore(uploadQueue.subscribe, uploadQueue.getUnsentCount);
  const changeCount = useOutboxEntryCount();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <CardGroup style={styles.card}>
        <ListRow
          icon="logout"
          title="Sign out"
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </CardGroup>
      <ConfirmSheet
        isVisible={isConfirming}
        title="Sign out?"
        message="Your documents stay in your workspace. Anything not yet sent stays on this device and sends when you sign in again."
        confirmLabel="Sign out"
        isDestructive
        onConfirm={() => runDetached('Signing out', session.signOut())}
        onClose={() => setIsConfirming(false)}>
        {unsentCount > 0 && (
          <Notice
            tone="warning"
            message={`${formatCount(unsentCount, 'upload is', 'uploads are')} waiting to be sent.`}
          />
        )}
        {changeCount > 0 && (
          <Notice
            tone="warning"
            message={`${formatCount(changeCount, 'edit or message is', 'edits or messages are')} waiting to be sent.`}
          />
        )}
        {draftCount > 0 && (
          <Notice
            tone="warning"
            message={`${formatCount(draftCount, 'scan is', 'scans are')} unfinished.`}
          />
        )}
      </ConfirmSheet>
    </>
  );
}

const styles = StyleSheet.create({card: {marginTop: 24}});
