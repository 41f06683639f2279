import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText, Icon, StatusChip, Touchable} from '../../components';
import {useWorkspace} from '../../context/WorkspaceContext';
import {MIN_TOUCH_SIZE} from '../../theme';
import {useInvitationSummary} from './useInvitationSummary';
import {useWorkspaceSwitcher} from './WorkspaceSwitcherProvider';

/** The active workspace's name as a header title that opens the switcher. */
export function WorkspaceSelector(): ReactElement {
  const {name} = useWorkspace();
  const openSwitcher = useWorkspaceSwitcher();
  const invitationSummary = useInvitationSummary();
  return (
    <Touchable
      aria-label={[name, 'switch workspace', invitationSummary].filter(Boolean).join(', ')}
      onPress={openSwitcher}
      style={styles.selector}>
      <AppText variant="title" color="primaryText" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      <Icon name="chevron-down" size={22} color="primaryText" />
      {invitationSummary && <StatusChip label="Invitation" tone="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  selector: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  name: {flexShrink: 1},
});
