import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MAX_BADGE_COUNT} from '../components/IconButton';
import {useOptionalWorkspace} from '../context/WorkspaceContext';
import {DocumentsScreen} from '../screens/documents/DocumentsScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {UploadsScreen} from '../screens/uploads/UploadsScreen';
import {useUploadsBadge} from '../screens/uploads/useUploadsBadge';
import {NoWorkspaceScreen} from '../screens/workspaces/NoWorkspaceScreen';
import {FONTS, TEXT_VARIANTS, useColors} from '../theme';
import {createTabIcon} from './createTabIcon';
import type {TabParamList} from './types';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const workspace = useOptionalWorkspace();
  const {pendingCount, failedCount} = useUploadsBadge();
  return (
    <Tab.Navigator
      screenOptions={({route}) => ({
        headerShown: false,
        tabBarIcon: createTabIcon(route.name),
        tabBarAccessibilityLabel: route.name,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: TEXT_VARIANTS.tag,
        tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom},
      })}>
      <Tab.Screen
        name="Documents"
        navigationKey={workspace?.id}
        component={workspace ? DocumentsScreen : NoWorkspaceScreen}
      />
      <Tab.Screen
        name="Uploads"
        component={UploadsScreen}
        options={{
          tabBarBadge:
            pendingCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : pendingCount || undefined,
          tabBarBadgeStyle: {
            backgroundColor: failedCount > 0 ? colors.danger : colors.primary,
            color: colors.onPrimary,
            fontFamily: FONTS.semiBold,
            fontSize: 12,
            // The badge is as narrow as its icon unless it is given room for "99+".
            ...(pendingCount > MAX_BADGE_COUNT && {minWidth: 36, end: -20}),
          },
        }}
      />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
