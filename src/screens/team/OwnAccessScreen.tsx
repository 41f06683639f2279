import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ROLE_LABELS} from '../../../server/src/domain/roleLabels';
import {
  AppText,
  Avatar,
  CardGroup,
  Icon,
  ListRow,
  ScrollScreen,
  SectionHeader,
} from '../../components';
import {useWorkspace} from '../../context/WorkspaceContext';
import {useDocumentValues} from '../../hooks/useDocumentValues';
import type {Workspace} from '../../types/api';
import {SCOPE_OPTIONS} from './grant/GrantFields';
import {describeScope} from './teamText';

const PERMISSION_LABELS: Array<[keyof Workspace['permissions'], string]> = [
  ['scanDocuments', 'Scan receipts'],
  ['importDocuments', 'Import files'],
  ['editDocuments', 'Review and edit documents'],
  ['sendDocuments', 'Send documents to accounting'],
  ['exportDocuments', 'Export documents'],
  ['deleteAnyDocument', 'Delete other people’s documents'],
  ['manageMailboxes', 'Connect mailboxes'],
  ['manageDestinations', 'Connect destinations'],
  ['manageTeam', 'Invite people and change access'],
  ['manageOwners', 'Add and remove owners'],
];

/** The caller's role and scope in the active workspace. It needs no connection. */
export function OwnAccessScreen(): ReactElement {
  const workspace = useWorkspace();
  const {name, role, visibility, permissions} = workspace;
  const {mailboxes} = useDocumentValues();
  const addresses = Object.fromEntries(mailboxes.map(({id, address}) => [id, address]));

  function renderPermissions(title: string, isGranted: boolean): ReactElement | false {
    const labels = PERMISSION_LABELS.filter(([key]) => permissions[key] === isGranted);
    const icon = isGranted ? (
      <Icon name="check" size={22} color="successText" />
    ) : (
      <Icon name="minus" size={22} color="textSecondary" />
    );
    return (
      labels.length > 0 && (
        <>
          <SectionHeader title={title} />
          <CardGroup>
            {labels.map(([key, label]) => (
              <View key={key} style={styles.row}>
                {icon}
                <AppText variant="bodySmall" style={styles.text}>
                  {label}
                </AppText>
              </View>
            ))}
          </CardGroup>
        </>
      )
    );
  }

  return (
    <ScrollScreen contentStyle={styles.content}>
      <CardGroup>
        <ListRow leading={<Avatar name={name} />} title={ROLE_LABELS[role]} subtitle={name} />
        <View style={styles.row}>
          <Icon name={SCOPE_OPTIONS[visibility].icon} size={22} color="primaryText" />
          <AppText style={styles.text}>
            You see {describeScope(workspace, addresses, 'your own uploads')}.
          </AppText>
        </View>
      </CardGroup>
      {renderPermissions('You can', true)}
      {renderPermissions('You can’t', false)}
      {!permissions.manageTeam && (
        <AppText variant="caption" color="textSecondary" style={styles.hint}>
          Need more? Ask an owner or admin of {name} to change your access.
        </AppText>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: 16},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: {flex: 1},
  hint: {paddingHorizontal: 4, paddingTop: 12},
});
