import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useProfileSync } from '../hooks/auth/useProfileSync';
import { useFamilyData } from '../hooks/family/useFamilyData';
import { useCatalogData } from '../hooks/schedule/useCatalogData';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { PARENT_TABS } from './tabSets';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function SignedInTabs() {
  useProfileSync();
  useCatalogData();
  useFamilyData();

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} tabs={PARENT_TABS} />}
    >
      {PARENT_TABS.map(({ name, rootScreen }) => (
        <Tabs.Screen key={name} name={name}>
          {() => <TabStack rootScreen={rootScreen} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
