import {useNavigation} from '@react-navigation/native';

/** Returns a function that closes the screens over the tabs and opens My requests. */
export function useOpenMyRequests(): (params?: {requestId: string}) => void {
  const navigation = useNavigation();
  return params =>
    navigation.navigate(
      'Tabs',
      {screen: 'AccountTab', params: {screen: 'MyRequests', params, initial: false, pop: true}},
      {pop: true},
    );
}
