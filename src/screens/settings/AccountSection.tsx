import type {ReactElement} from 'react';
import {Avatar, CardGroup, ListRow, SectionHeader} from '../../components';
import {useAccount} from '../../context/AccountContext';

export function AccountSection(): ReactElement {
  const {displayName, email} = useAccount().user;
  return (
    <>
      <SectionHeader title="Account" />
      <CardGroup>
        <ListRow
          leading={<Avatar name={displayName} size={48} />}
          title={displayName}
          subtitle={email}
        />
      </CardGroup>
    </>
  );
}
