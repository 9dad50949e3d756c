import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

type AccountTabRoute = Extract<ReactNavigation.RootParamList['Tabs'], {screen: 'AccountTab'}>;
type AccountStackRoute = Extract<AccountTabRoute['params'], {screen: string}>;

/** Returns a function that closes the screens over the tabs and opens `route` in the Account tab. */
export function useOpenInAccountTab(): (route: AccountStackRoute) => void {
  const navigation = useNavigation();

  return useCallback(
    route =>
      navigation.navigate(
        'Tabs',
        // `initial: false` puts Account under the route when the tab has not been opened yet.
        {screen: 'AccountTab', params: {...route, initial: false}},
        {pop: true},
      ),
    [navigation],
  );
}
