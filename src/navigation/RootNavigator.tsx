import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {AptitudeCheckScreen} from '../features/aptitude/AptitudeCheckScreen';
import {AptitudeScreen} from '../features/aptitude/AptitudeScreen';
import {AccountDeletingScreen} from '../features/auth/AccountDeletingScreen';
import {AccountMovedScreen} from '../features/auth/AccountMovedScreen';
import {EditProfileScreen} from '../features/auth/EditProfileScreen';
import {ProfileSetupScreen} from '../features/auth/ProfileSetupScreen';
import {TransferInScreen} from '../features/auth/TransferInScreen';
import {WelcomeScreen} from '../features/auth/WelcomeScreen';
import {ClipPlayerScreen} from '../features/clips/ClipPlayerScreen';
import {EmergencyScreen} from '../features/emergency/EmergencyScreen';
import {FeedScreen} from '../features/family/FeedScreen';
import {InviteScreen} from '../features/family/InviteScreen';
import {JoinScreen} from '../features/family/JoinScreen';
import {WatchedDriverScreen} from '../features/family/WatchedDriverScreen';
import {AddDestinationScreen} from '../features/navigate/AddDestinationScreen';
import {RenameDestinationScreen} from '../features/navigate/RenameDestinationScreen';
import {CreditsScreen} from '../features/settings/CreditsScreen';
import {DeleteAccountScreen} from '../features/settings/DeleteAccountScreen';
import {PermissionsScreen} from '../features/settings/PermissionsScreen';
import {PrivacyScreen} from '../features/settings/PrivacyScreen';
import {SafetyNoticeScreen} from '../features/settings/SafetyNoticeScreen';
import {TransferOutScreen} from '../features/settings/TransferOutScreen';
import {TrophiesScreen} from '../features/trophies/TrophiesScreen';
import {useServices} from '../services/ServicesContext';
import {usePalette} from '../shared/theme/ThemeContext';
import {AptitudeResultRoute} from './aptitudeRoutes';
import {DriveDiscardedRoute, DriveResultRoute, DriveRoute} from './driveRoutes';
import {Stack} from './routes';
import {TabNavigator} from './TabNavigator';

const SCREEN_OPTIONS = {
  headerShown: false,
  orientation: 'portrait_up',
  // From iOS 26 on, a drag anywhere would go back, also one on the map or the seek bar.
  fullScreenGestureEnabled: false,
} as const;

const MAIN_SCREENS = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="DriveResult" component={DriveResultRoute} />
    <Stack.Screen name="DriveDiscarded" component={DriveDiscardedRoute} />
    <Stack.Screen name="ClipPlayer" component={ClipPlayerScreen} />
    <Stack.Screen name="Trophies" component={TrophiesScreen} />
    <Stack.Screen name="Aptitude" component={AptitudeScreen} />
    <Stack.Screen
      name="AptitudeCheck"
      component={AptitudeCheckScreen}
      options={{gestureEnabled: false}}
    />
    <Stack.Screen name="AptitudeResult" component={AptitudeResultRoute} />
    <Stack.Screen name="Invite" component={InviteScreen} />
    <Stack.Screen name="Join" component={JoinScreen} />
    <Stack.Screen name="Feed" component={FeedScreen} />
    <Stack.Screen name="WatchedDriver" component={WatchedDriverScreen} />
    <Stack.Screen name="AddDestination" component={AddDestinationScreen} />
    <Stack.Screen name="RenameDestination" component={RenameDestinationScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="Permissions" component={PermissionsScreen} />

    <Stack.Screen name="SafetyNotice" component={SafetyNoticeScreen} />
    <Stack.Screen name="Credits" component={CreditsScreen} />
    <Stack.Screen name="TransferOut" component={TransferOutScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);

const SCREENS_BY_PHASE = {
  signedOut: <Stack.Screen name="Welcome" component={WelcomeScreen} />,
  needsProfile: <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />,
  ready: MAIN_SCREENS,
  // A drive replaces the whole stack, so no gesture leaves it and no other screen does any work.
  driving: (
    <Stack.Screen
      name="Drive"
      component={DriveRoute}
      options={{orientation: 'default', animation: 'none'}}
    />
  ),
  moved: <Stack.Screen name="AccountMoved" component={AccountMovedScreen} />,
  deleting: <Stack.Screen name="AccountDeleting" component={AccountDeletingScreen} />,
};

export function RootNavigator(): ReactElement {
  const {account, recorder} = useServices();
  const accountPhase = useStore(account.state, state => state.phase);
  const isDriving = useStore(recorder.store, state => state.activeDrive !== null);
  const phase = isDriving ? 'driving' : accountPhase;
  const {isDark, background} = usePalette();
  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {...baseTheme, colors: {...baseTheme.colors, background}};
  }, [isDark, background]);

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {SCREENS_BY_PHASE[phase]}
        <Stack.Screen name="TransferIn" component={TransferInScreen} navigationKey={phase} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} navigationKey={phase} />
        <Stack.Screen name="Emergency" component={EmergencyScreen} navigationKey={phase} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
