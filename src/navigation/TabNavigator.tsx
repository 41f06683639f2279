import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MAX_BADGE_COUNT} from '../components/IconButton';
import {useOptionalWorkspace} from '../context/WorkspaceContext';
import {DocumentsScreen} from '../screens/documents/DocumentsScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {SupportScreen} from '../screens/support/SupportScreen';
import {useUnreadChats} from '../screens/support/useUnreadChats';
import {UploadsScreen} from '../screens/uploads/UploadsScreen';
import {useUploadsBadge} from '../screens/uploads/useUploadsBadge';
import {NoWorkspaceScreen} from '../screens/workspaces/NoWorkspaceScreen';
import {FONTS, TEXT_VARIANTS, useColors} from '../theme';
import {createTabIcon} from './createTabIcon';
import type {TabParamList} from './types';
import {useNotificationRouting} from './useNotificationRouting';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabParamList>();

/** Returns a label such as "Uploads, 3 pending, 1 failed". Counts of zero are omitted. */
function getTabLabel(tabName: string, countsByState: Record<string, number>): string {
  const counts = Object.entries(countsByState).filter(([, count]) => count > 0);
  return [tabName, ...counts.map(([state, count]) => `${count} ${state}`)].join(', ');
}

export function TabNavigator(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const workspace = useOptionalWorkspace();
  const {pendingCount, failedCount} = useUploadsBadge();
  const unreadCount = useUnreadChats().reduce((sum, chat) => sum + chat.unreadCount, 0);
  useNotificationRouting();

  function getBadgeOptions(count: number, backgroundColor: string): BottomTabNavigationOptions {
    return {
      tabBarBadge: count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count || undefined,
      tabBarBadgeStyle: {
        backgroundColor,
        color: colors.onPrimary,
        fontFamily: FONTS.semiBold,
        fontSize: 12,
        // The badge is as narrow as its icon unless it is given room for "99+".
        ...(count > MAX_BADGE_COUNT && {minWidth: 36, end: -20}),
      },
    };
  }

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
          ...getBadgeOptions(pendingCount, failedCount > 0 ? colors.danger : colors.primary),
          tabBarAccessibilityLabel: getTabLabel('Uploads', {
            pending: pendingCount,
            failed: failedCount,
          }),
        }}
      />
      <Tab.Screen
        name="Support"
        component={workspace ? SupportScreen : NoWorkspaceScreen}
        options={{
          ...getBadgeOptions(unreadCount, colors.primary),
          tabBarAccessibilityLabel: getTabLabel('Support', {unread: unreadCount}),
        }}
      />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
