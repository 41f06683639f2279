import type {ReactElement} from 'react';
import {CardGroup, ListRow, ScrollScreen, SectionHeader, TabHeader} from '../../components';
import {useAccount} from '../../context/AccountContext';
import {useServices} from '../../context/ServicesContext';
import type {TabScreenProps} from '../../navigation/types';
import {formatServerUrl} from '../../services/session/parseServerUrl';
import {AccountSection} from './AccountSection';
import {AppearanceSection} from './AppearanceSection';
import {CacheRow} from './CacheRow';
import {NotificationsRow} from './NotificationsRow';
import {SignOutSection} from './SignOutSection';
import {WorkspaceSection} from './WorkspaceSection';

export function SettingsScreen({navigation}: TabScreenProps<'Settings'>): ReactElement {
  const {device} = useServices().platform;
  const {serverUrl} = useAccount();
  return (
    <>
      <TabHeader title="Settings" />
      <ScrollScreen>
        <AccountSection />
        <WorkspaceSection />
        <AppearanceSection />
        <SectionHeader title="This device" />
        <CardGroup>
          <NotificationsRow />
          <CacheRow />
        </CardGroup>
        <SectionHeader title="About" />
        <CardGroup>
          <ListRow icon="server-outline" title="Server" value={formatServerUrl(serverUrl)} />
          <ListRow icon="information-outline" title="Version" value={device.appVersion} />
          <ListRow
            icon="script-text-outline"
            title="Open-source licences"
            onPress={() => navigation.navigate('Licences')}
          />
        </CardGroup>
        <SignOutSection />
      </ScrollScreen>
    </>
  );
}
