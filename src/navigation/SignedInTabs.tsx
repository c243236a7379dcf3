import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useFamilyData } from '../hooks/family/useFamilyData';
import { useMessageData } from '../hooks/message/useMessageData';
import { useCatalogData } from '../hooks/schedule/useCatalogData';
import { useAppSelector } from '../hooks/useAppSelector';
import { selectIsNewFamily } from '../store/selectors/family';
import type { AppView } from '../store/selectors/role';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { TAB_SETS } from './tabSets';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator<TabRoutes>();

/** A component of its own, so that its updates do not render the navigator again. */
function BackgroundListeners() {
  useCatalogData();
  useFamilyData();
  useMessageData();
  return null;
}

export function SignedInTabs({ view }: { view: AppView }) {
  const tabs = TAB_SETS[view];
  const isNewFamily = useAppSelector(selectIsNewFamily);
  return (
    <>
      <BackgroundListeners />
      <Tabs.Navigator
        initialRouteName={view === 'parent' && isNewFamily ? 'ChildrenTab' : undefined}
        screenOptions={{ headerShown: false }}
        tabBar={props => <TabBar {...props} tabs={tabs} />}
      >
        {tabs.map(({ name, rootScreen }) => (
          <Tabs.Screen key={name} name={name}>
            {() => <TabStack rootScreen={rootScreen} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </>
  );
}
