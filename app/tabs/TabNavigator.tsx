import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { ScreenErrorBoundary } from '@/components/layout/ScreenErrorBoundary';
import { TabBar } from '@/components/layout/TabBar';
import type { TabParamList } from '@/types/navigation.types';

import { ExploreScreen } from './ExploreScreen';
import { FavouritesScreen } from './FavouritesScreen';
import { MySpotsScreen } from './MySpotsScreen';
import { ProfileScreen } from './ProfileScreen';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={ScreenErrorBoundary}
    >
      <Tab.Screen name="Explore" component={ExploreScreen} />
      <Tab.Screen name="Favourites" component={FavouritesScreen} />
      <Tab.Screen name="MySpots" component={MySpotsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
