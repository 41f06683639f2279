import {type ReactElement, useState} from 'react';
import {Avatar, CardGroup, Icon, ListRow, SectionHeader} from '../../components';
import {useAccount} from '../../context/AccountContext';
import {DisplayNameSheet} from './DisplayNameSheet';

export function AccountSection(): ReactElement {
  const {displayName, email} = useAccount().user;
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <SectionHeader title="Account" />
      <CardGroup>
        <ListRow
          leading={<Avatar name={displayName} size={48} />}
          title={displayName}
          subtitle={email}
          trailing={
            <Icon name="pencil-outline" size={20} color="textSecondary" label="Change name" />
          }
          onPress={() => setIsEditing(true)}
        />
      </CardGroup>
      <DisplayNameSheet isVisible={isEditing} onClose={() => setIsEditing(false)} />
    </>
  );
}
