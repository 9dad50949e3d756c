import {useNavigation} from '@react-navigation/native';

/** Returns a function that opens Shop home from any screen. */
export function useOpenShop(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.navigate(
      'Tabs',
      {screen: 'ShopTab', params: {screen: 'Shop', pop: true}},
      {pop: true},
    );
}
