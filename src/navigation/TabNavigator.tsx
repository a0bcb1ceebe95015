import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from '../components/Icon';
import {LibraryScreen} from '../screens/library/LibraryScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {TodayScreen} from '../screens/today/TodayScreen';
import {typography, useColors} from '../theme';
import type {TabParamList} from './types';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabParamList>();

function createIconOptions(icon: IconName): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({focused}) => (
      <Icon name={icon} color={focused ? 'primary' : 'textSecondary'} />
    ),
  };
}

export function TabNavigator(): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const {bottom} = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={({route}) => ({
        title: t(`common.routes.${route.name}`),
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: typography.badge,
        tabBarAllowFontScaling: false,
        tabBarStyle: {height: TAB_BAR_HEIGHT + bottom},
      })}>
      <Tab.Screen
        name="Today"
        component={TodayScreen}
        options={createIconOptions('weather-sunset-up')}
      />
      <Tab.Screen
        name="Library"
        component={LibraryScreen}
        options={createIconOptions('bookshelf')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createIconOptions('cog-outline')}
      />
    </Tab.Navigator>
  );
}
