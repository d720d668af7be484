import type { NavigatorScreenParams, RouteProp } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { CalendarParams, CalendarTabParams } from "@/screens/calendar/feature";
import type { ClubParams } from "@/screens/club/feature";
import type { ExchangeParams } from "@/screens/exchange/feature";
import type { OnlineParams } from "@/screens/online/feature";
import type { SettingsParams } from "@/screens/settings/feature";
import type { StudioParams, StudioTabParams } from "@/screens/studio/feature";
import type { SyncParams } from "@/screens/sync/feature";
import type { TeamParams } from "@/screens/team/feature";
import type { TrainingParams } from "@/screens/training/feature";

export type TabParams = {
  Home: undefined;
  Calendar: CalendarTabParams;
  Squad: undefined;
  Studio: StudioTabParams;
  More: undefined;
};

export type RootParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  UnknownLink: undefined;
} & TeamParams &
  CalendarParams &
  ExchangeParams &
  TrainingParams &
  StudioParams &
  SyncParams &
  OnlineParams &
  ClubParams &
  SettingsParams;

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;
export type TabProps<Name extends keyof TabParams> = { route: RouteProp<TabParams, Name> };

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
