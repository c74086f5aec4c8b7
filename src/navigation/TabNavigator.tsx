import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useDeferredValue, type ReactElement} from 'react';
import {ClipList} from '../features/clips/ClipList';
import {useDashcamStartGate} from '../features/clips/useDashcamStartGate';
import {useStartDrive} from '../features/drive/useStartDrive';
import {FamilyScreen} from '../features/family/FamilyScreen';
import {HomeScreen} from '../features/home/HomeScreen';
import {NavigateScreen} from '../features/navigate/NavigateScreen';
import {RecordsScreen} from '../features/records/RecordsScreen';
import {SettingsScreen} from '../features/settings/SettingsScreen';
import {useServices} from '../services/ServicesContext';
import type {TabRoutes} from './routes';
import {TabBar} from './TabBar';
import {useServiceNavigation} from './useServiceNavigation';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement | null {
  const startDrive = useStartDrive(useDashcamStartGate());
  const {outcome} = useServices().recorder.store.getState();
  // After a drive, its result opens over the tabs at once, so they render after it.
  const shouldRenderTabs = useDeferredValue(true, outcome === null);
  useServiceNavigation();
  if (!shouldRenderTabs) {
    return null;
  }
  return (
    <Tab.Navigator screenOptions={{headerShown: false}} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Home">{() => <HomeScreen onStartDrive={startDrive} />}</Tab.Screen>
      <Tab.Screen name="Records">
        {({route, navigation}) => (
          <RecordsScreen
            tab={route.params?.tab ?? 'drives'}
            onSelectTab={tab => navigation.setParams({tab})}
            clipList={<ClipList />}
            onStartDrive={startDrive}
          />
        )}
      </Tab.Screen>
      <Tab.Screen name="Family" component={FamilyScreen} />
      <Tab.Screen name="Navigate">
        {() => (
          <NavigateScreen
            onStartScoredTrip={() => startDrive('pocket', {isNavigationHandOff: true})}
          />
        )}
      </Tab.Screen>
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
