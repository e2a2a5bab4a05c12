import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParameters = {
  Shore: undefined;
  Reader: { poemId: string };
  Meaning: { poemId: string };
  /** A review starts at the check. */
  Recite: { poemId: string; isReview?: boolean };
  PlayMenu: undefined;
  Quiz: undefined;
  RoundResult: undefined;
  Mistakes: undefined;
  Stickers: undefined;
  ParentGate: undefined;
  Settings: undefined;
  PoemProgress: undefined;
  PrivacyPolicy: undefined;
  Sources: undefined;
  Report: undefined;
};

export type ScreenProps<RouteName extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  RouteName
>;
