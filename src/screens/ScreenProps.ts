import type {StaticScreenProps} from '@react-navigation/native';

export type ScreenProps<Name extends keyof ReactNavigation.RootParamList> = StaticScreenProps<
  ReactNavigation.RootParamList[Name]
>;
