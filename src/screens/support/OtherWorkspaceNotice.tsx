import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {Button, Notice} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {useWorkspace} from '../../context/WorkspaceContext';
import {runDetached} from '../../utils/logError';
import {useUnreadChats} from './useUnreadChats';

/** Points to an unread reply outside the active workspace. Renders nothing when there is none. */
export function OtherWorkspaceNotice({style}: {style: StyleProp<ViewStyle>}): ReactElement | null {
  const {session} = useServices();
  const {id: activeId} = useWorkspace();
  const workspace = useUnreadChats().find(chat => chat.workspace.id !== activeId)?.workspace;
  if (!workspace) {
    return null;
  }
  return (
    <Notice
      tone="primary"
      icon="message-badge-outline"
      message={`Support replied in ${workspace.name}.`}
      style={style}>
      <Button
        title="Switch and read"
        variant="outline"
        size="small"
        onPress={() => runDetached('Switching workspace', session.setActiveWorkspace(workspace.id))}
      />
    </Notice>
  );
}
