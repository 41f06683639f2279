import {type ReactElement, useCallback, useLayoutEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Button,
  CardGroup,
  IconButton,
  ListRow,
  Notice,
  QueryScreen,
  SectionHeader,
} from '../../components';
import {useWorkspace} from '../../context/WorkspaceContext';
import type {RootScreenProps} from '../../navigation/types';
import type {Membership} from '../../services/team/createTeamService';
import {formatCount} from '../../utils/formatCount';
import {createPreviewScope} from './grant/useScopeCount';
import {InviteSheet} from './InviteSheet';
import {MemberRow} from './MemberRow';
import {MemberSheets} from './MemberSheets';
import {TEAM_OFFLINE_MESSAGE} from './teamText';
import {useMailboxAddresses, useMemberships} from './useTeam';

interface MemberSelection {
  membership: Membership;
  /** Increases with each selection, so that the sheets start from their initial state. */
  sequenceNumber: number;
}

export function TeamScreen({navigation}: RootScreenProps<'Team'>): ReactElement {
  const {membershipId} = useWorkspace();
  const query = useMemberships();
  const mailboxAddresses = useMailboxAddresses();
  const [isInviting, setIsInviting] = useState(false);
  const [selection, setSelection] = useState<MemberSelection | null>(null);
  const listedMembership = query.data?.items.find(({id}) => id === selection?.membership.id);
  const selectedMembership = listedMembership ?? selection?.membership;

  const renderInviteButton = useCallback(
    () => (
      <IconButton
        icon="account-plus-outline"
        label="Invite"
        color="onPrimary"
        onPress={() => setIsInviting(true)}
      />
    ),
    [],
  );
  useLayoutEffect(() => {
    navigation.setOptions({headerRight: renderInviteButton});
    return () => navigation.setOptions({headerRight: undefined});
  }, [navigation, renderInviteButton]);

  function openMembership(membership: Membership): void {
    if (membership.id === membershipId) {
      navigation.navigate('OwnAccess');
    } else {
      setSelection({membership, sequenceNumber: (selection?.sequenceNumber ?? 0) + 1});
    }
  }

  function renderSection(memberships: Membership[], noun: string): ReactElement | false {
    return (
      memberships.length > 0 && (
        <>
          <SectionHeader title={formatCount(memberships.length, noun)} />
          <CardGroup>
            {memberships.map(membership => (
              <MemberRow
                key={membership.id}
                membership={membership}
                mailboxAddresses={mailboxAddresses}
                isCaller={membership.id === membershipId}
                onPress={membership.canManage ? () => openMembership(membership) : undefined}
              />
            ))}
          </CardGroup>
        </>
      )
    );
  }

  return (
    <>
      <QueryScreen
        query={query}
        offlineMessage={TEAM_OFFLINE_MESSAGE}
        contentStyle={styles.content}>
        {({items: memberships}) => (
          <>
            {renderSection(
              memberships.filter(({status}) => status === 'active'),
              'member',
            )}
            {renderSection(
              memberships.filter(({status}) => status === 'invited'),
              'pending invitation',
            )}
            {memberships.length === 1 && (
              <Notice
                icon="account-multiple-outline"
                title="It’s just you so far"
                message="Invite a colleague or your accountant, and choose exactly which documents they see."
                style={styles.block}
              />
            )}
            <Button
              title="Invite someone"
              icon="account-plus-outline"
              onPress={() => setIsInviting(true)}
              style={styles.block}
            />
            <CardGroup style={styles.block}>
              <ListRow
                icon="history"
                title="Access history"
                subtitle="Who changed whose access"
                onPress={() => navigation.navigate('AccessHistory')}
              />
            </CardGroup>
          </>
        )}
      </QueryScreen>
      <InviteSheet
        formerMembers={query.data?.formerMembers ?? []}
        isVisible={isInviting}
        onClose={() => setIsInviting(false)}
      />
      {selectedMembership && (
        <MemberSheets
          key={selection?.sequenceNumber}
          membership={selectedMembership}
          isManageable={listedMembership?.canManage ?? false}
          onPreview={() =>
            navigation.navigate('ScopePreview', {
              previewScope: createPreviewScope(selectedMembership, selectedMembership.userId),
            })
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({content: {paddingTop: 0}, block: {marginTop: 16}});
