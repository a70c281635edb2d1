import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useRuntime } from '../hooks/useRuntime';
import { CommunityScreen } from '../screens/community/CommunityScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { PlanScreen } from '../screens/plan/PlanScreen';
import { RecordListScreen } from '../screens/records/RecordListScreen';
import { MoreScreen } from '../screens/settings/MoreScreen';
import { useDeepLinkNavigation } from './deepLinks';
import { TabBar } from './TabBar';
import type { ScreenProps, TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

export function HomeTabs({ navigation }: ScreenProps<'Home'>) {
  const { store } = useRuntime();

  useEffect(() => {
    if (store.getState().drafts.record)
      navigation.navigate('RecordEditor', { restoresDraft: true });
  }, [navigation, store]);
  useDeepLinkNavigation();

  return (
    <Tabs.Navigator
      initialRouteName="Record"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Community" component={CommunityScreen} />
      <Tabs.Screen name="Record" component={RecordListScreen} />
      <Tabs.Screen name="Plan" component={PlanScreen} />
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
