import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {hasFixedScope, VISIBILITIES} from '../../../../server/src/domain/policy';
import {ROLE_LABELS} from '../../../../server/src/domain/roleLabels';
import {
  AppText,
  CardGroup,
  Notice,
  RadioRow,
  SectionHeader,
  SegmentedControl,
} from '../../../components';
import type {IconName} from '../../../components/Icon';
import type {AccessGrant} from '../../../services/team/createTeamService';
import type {Role} from '../../../types/api';
import {ROLE_DESCRIPTIONS} from '../teamText';
import {MailboxChoices} from './MailboxChoices';
import {TagChoices} from './TagChoices';

type Visibility = AccessGrant['visibility'];

export const SCOPE_OPTIONS: Record<Visibility, {title: string; icon: IconName}> = {
  all: {title: 'All documents', icon: 'file-document-multiple-outline'},
  own: {title: 'Only their own uploads', icon: 'account-outline'},
  mailboxes: {title: 'Chosen mailboxes', icon: 'email-outline'},
  tags: {title: 'Chosen tags', icon: 'tag-outline'},
};

interface GrantFieldsProps {
  roles: readonly Role[];
  grant: AccessGrant;
  onChange(grant: AccessGrant): void;
}

export function GrantFields({roles, grant, onChange}: GrantFieldsProps): ReactElement {
  const choicesByVisibility: Partial<Record<Visibility, ReactNode>> = {
    mailboxes: (
      <MailboxChoices
        selectedIds={grant.visibleMailboxIds}
        onChange={visibleMailboxIds => onChange({...grant, visibleMailboxIds})}
      />
    ),
    tags: (
      <TagChoices
        selectedTags={grant.visibleTags}
        onChange={visibleTags => onChange({...grant, visibleTags})}
      />
    ),
  };
  return (
    <>
      <SegmentedControl
        label="Role"
        options={roles.map(role => ({value: role, label: ROLE_LABELS[role]}))}
        value={grant.role}
        onChange={role => onChange({...grant, role})}
      />
      <AppText variant="caption" color="textSecondary" align="center" style={styles.description}>
        {ROLE_DESCRIPTIONS[grant.role]}
      </AppText>
      <SectionHeader title="What can they see?" style={styles.header} />
      {hasFixedScope(grant.role) ? (
        <Notice
          icon={SCOPE_OPTIONS.all.icon}
          message={`${ROLE_LABELS[grant.role]}s always see all documents.`}
        />
      ) : (
        <CardGroup isOutlined>
          {VISIBILITIES.map(visibility => (
            <RadioRow
              key={visibility}
              {...SCOPE_OPTIONS[visibility]}
              isSelected={grant.visibility === visibility}
              onPress={() => onChange({...grant, visibility})}>
              {choicesByVisibility[visibility]}
            </RadioRow>
          ))}
        </CardGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  description: {marginTop: -6},
  header: {paddingTop: 0, paddingBottom: 0, paddingHorizontal: 0},
});
