import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AuthParamList } from './areas/auth';
import type { CommunityParamList } from './areas/community';
import type { LibraryParamList } from './areas/library';
import type { PlanParamList } from './areas/plan';
import type { RecordsParamList } from './areas/records';
import type { SettingsParamList } from './areas/settings';
import type { StaffParamList } from './areas/staff';
import type { VillasParamList } from './areas/villas';

export type TabParamList = {
  Community: undefined;
  Record: undefined;
  Plan: undefined;
  Library: undefined;
  More: undefined;
};

export type RootStackParamList = {
  Home: NavigatorScreenParams<TabParamList> | undefined;
} & AuthParamList &
  RecordsParamList &
  PlanParamList &
  LibraryParamList &
  CommunityParamList &
  VillasParamList &
  SettingsParamList &
  StaffParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
