import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {PermissionGate, QueryScreen} from '../../components';
import type {Schemas} from '../../types/api';
import {useDestinationList} from './useDestinations';

export function DestinationQueryScreen({
  children,
}: {
  children(list: Schemas['DestinationList']): ReactNode;
}): ReactElement {
  const query = useDestinationList();
  return (
    <PermissionGate
      permission="viewDestinations"
      subject="destinations"
      title="For owners, admins and accountants">
      <QueryScreen
        query={query}
        offlineMessage="You’re offline. This may be out of date."
        contentStyle={styles.content}>
        {children}
      </QueryScreen>
    </PermissionGate>
  );
}

const styles = StyleSheet.create({content: {gap: 16}});
