import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { FeatureSlot } from '../ui';
import { FEATURES } from './features';
import { renderScreenLayout } from './screenLayout';
import { TabBar } from './TabBar';
import { useOpenPendingLink } from './useDeepLinks';

const TAB_ORDER = ['Technicals', 'Strategies', 'Scanners', 'Orders', 'Portfolio'];

const TABS = FEATURES.flatMap((feature) => feature.tab ?? []).sort(
  (first, second) => TAB_ORDER.indexOf(first.name) - TAB_ORDER.indexOf(second.name),
);

const Tab = createBottomTabNavigator();

/** The tabs. This screen stays mounted at the bottom of the stack while a user is signed in. */
export function HomeScreen() {
  useOpenPendingLink();
  return (
    <>
      <Tab.Navigator
        tabBar={(props) => <TabBar tabs={TABS} {...props} />}
        screenOptions={{ headerShown: false }}
        screenLayout={renderScreenLayout}
      >
        {TABS.map(({ name, component }) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
      </Tab.Navigator>
      <FeatureSlot name="Listener" />
    </>
  );
}
