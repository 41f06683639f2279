import type {BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import {Icon, type IconName} from '../components';
import type {TabParamList} from './types';

const TAB_ICONS: Record<keyof TabParamList, {active: IconName; inactive: IconName}> = {
  Documents: {active: 'file-document-multiple', inactive: 'file-document-multiple-outline'},
  Uploads: {active: 'cloud-upload', inactive: 'cloud-upload-outline'},
  Support: {active: 'message-text', inactive: 'message-text-outline'},
  Settings: {active: 'cog', inactive: 'cog-outline'},
};

export function createTabIcon(
  tabName: keyof TabParamList,
): BottomTabNavigationOptions['tabBarIcon'] {
  const {active, inactive} = TAB_ICONS[tabName];
  return ({focused}) => (
    <Icon name={focused ? active : inactive} color={focused ? 'primaryText' : 'textSecondary'} />
  );
}
