import type {NavigatorScreenParams} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  Records: {tab: 'drives' | 'clips'} | undefined;
  Family: undefined;
  Navigate: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  ProfileSetup: undefined;
  AccountMoved: undefined;
  AccountDeleting: undefined;
  TransferIn: undefined;
  Emergency: undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Drive: undefined;
  /** `isNew` is true straight after the drive, and false from Records. */
  DriveResult: {driveId: string; isNew?: boolean};
  DriveDiscarded: {driveId: string; distanceKm: number; durationMs: number};
  ClipPlayer: {clipId: string};
  Trophies: undefined;

  Aptitude: undefined;
  AptitudeCheck: undefined;
  AptitudeResult: {resultId: string};

  Invite: undefined;
  Join: undefined;
  Feed: undefined;
  WatchedDriver: {driverId: string};

  AddDestination: {isHome?: boolean} | undefined;
  RenameDestination: {destinationId: string};

  EditProfile: {focusField?: 'insurerPhone' | 'agentPhone' | 'roadServicePhone'} | undefined;
  Permissions: undefined;
  Privacy: undefined;
  SafetyNotice: undefined;
  Credits: undefined;
  TransferOut: undefined;
  DeleteAccount: undefined;
};

export const Stack = createNativeStackNavigator<StackRoutes>();

type RootStack = typeof Stack;

// Types `useNavigation()` in the features, which do not import this directory.
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}
