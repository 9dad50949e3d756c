import {useNavigation} from '@react-navigation/native';
import {Keyboard} from 'react-native';

import {selectIsSignedIn} from '@/features/session/sessionSlice';

import {useAppStore} from './storeHooks';

/** Returns a function that runs `action` now, or when a guest returns from a completed sign-in. */
export function useRequireSignIn(): (action: () => void) => void {
  const navigation = useNavigation();
  const store = useAppStore();

  return action => {
    if (selectIsSignedIn(store.getState())) {
      action();
      return;
    }
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      if (selectIsSignedIn(store.getState())) {
        action();
      }
    });
    // KeyboardAvoidingView ignores a keyboard that opened before it mounted.
    Keyboard.dismiss();
    navigation.navigate('SignIn');
  };
}
