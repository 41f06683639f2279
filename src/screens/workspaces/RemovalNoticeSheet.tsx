import {type ReactElement, useState} from 'react';
import {AppText, BottomSheet, Button, Notice} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {useOptionalWorkspace} from '../../context/WorkspaceContext';
import {useDeferredVisibility} from '../../hooks/useOpenModals';
import {useSession} from '../../hooks/useSession';
import {useStore} from '../../hooks/useStore';
import {navigationRef} from '../../navigation/navigationRef';
import type {RemovalNotice} from '../../services/team/createRemovalNotices';
import {formatCount} from '../../utils/formatCount';
import {useUnsentUploadCount} from '../team/useTeam';

function NoticeSheet({notice}: {notice: RemovalNotice}): ReactElement {
  const {removalNotices} = useServices().team;
  const activeWorkspace = useOptionalWorkspace();
  const unsentCount = useUnsentUploadCount(notice.workspaceId);
  const [isDismissed, setIsDismissed] = useState(false);
  const isVisible = useDeferredVisibility(!isDismissed);

  function openUploads(): void {
    setIsDismissed(true);
    navigationRef.navigate('Tabs', {screen: 'Uploads'}, {pop: true});
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={`You’re no longer in ${notice.workspaceName}`}
      onClose={() => setIsDismissed(true)}
      onClosed={() => removalNotices.dismissNotice(notice.workspaceId)}
      footer={
        <>
          {unsentCount > 0 && <Button title="Open Uploads" onPress={openUploads} />}
          <Button
            title="OK"
            variant={unsentCount > 0 ? 'outline' : 'primary'}
            onPress={() => setIsDismissed(true)}
          />
        </>
      }>
      <AppText color="textSecondary">
        An owner or admin removed you, or you left on another device. The workspace’s documents have
        been removed from this phone.{activeWorkspace && ` You’re now in ${activeWorkspace.name}.`}
      </AppText>
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          icon="cloud-upload-outline"
          title={`${formatCount(unsentCount, 'unsent upload')} kept`}
          message="In Uploads, you can save a copy or choose another workspace."
        />
      )}
    </BottomSheet>
  );
}

/** Explains each lost workspace in turn, unless the account has joined it again since. */
export function RemovalNoticeSheet(): ReactElement | null {
  const {workspaces} = useSession();
  const notice = useStore(useServices().team.removalNotices).find(
    ({workspaceId}) => !workspaces?.some(({id}) => id === workspaceId),
  );
  return notice ? <NoticeSheet key={notice.workspaceId} notice={notice} /> : null;
}
