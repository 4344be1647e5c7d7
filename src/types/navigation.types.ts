import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParamList = {
  Explore: undefined;
  Favourites: undefined;
  MySpots: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Search: undefined;
  Filters: undefined;
  SpotDetail: { spotId: string };
  PhotoViewer: { photoIds: string[]; initialIndex: number };
  SpotForm: { spotId: string };
  Report: { spotId: string };
  SignIn: undefined;
  DisplayName: undefined;
  Password: { email: string; hasPassword: boolean };
  BlockedAuthors: undefined;
  About: undefined;
  ModerationQueue: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
