import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useRuntime } from '../hooks/useRuntime';
import { useAppSelector } from '../hooks/useStore';
import { useTheme } from '../hooks/useTheme';
import { selectAccountPhase } from '../store/accountPhase';
import { selectAccount } from '../store/accountSlice';
import { gateScreens } from './areas/auth';
import { communityScreens } from './areas/community';
import { libraryScreens } from './areas/library';
import { planScreens } from './areas/plan';
import { recordScreens } from './areas/records';
import { settingsScreens } from './areas/settings';
import { staffScreens } from './areas/staff';
import { villaScreens } from './areas/villas';
import { MemberEffects, SessionEffects } from './effects';
import { HomeTabs } from './HomeTabs';
import { Stack } from './Stack';

const memberScreens = (
  <>
    <Stack.Screen name="Home" component={HomeTabs} />
    {recordScreens}
    {planScreens}
    {libraryScreens}
    {communityScreens}
    {villaScreens}
    {settingsScreens}
  </>
);

export function RootNavigator() {
  const { colors, isDark } = useTheme();
  const { session } = useRuntime();
  const phase = useAppSelector((state) => (session ? selectAccountPhase(state) : 'signedOut'));
  const isStaff = useAppSelector((state) => selectAccount(state)?.role === 'staff');
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background, primary: colors.primary },
  };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {phase === 'home' ? memberScreens : gateScreens[phase]}
        {phase === 'home' && isStaff && staffScreens}
      </Stack.Navigator>
      {session && <SessionEffects />}
      {phase === 'home' && <MemberEffects />}
    </NavigationContainer>
  );
}
