import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Pressable} from 'react-native';

type Props = {
  productId: string;
  /** Hides the link from screen readers, because an adjacent link opens the same product. */
  isRedundant?: boolean;
  className?: string;
  children: ReactNode;
};

export function ProductLink({productId, isRedundant = false, className = '', children}: Props) {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-hidden={isRedundant}
      tabIndex={isRedundant ? -1 : 0}
      onPress={() => navigation.navigate('ProductDetail', {productId})}
      className={`active:opacity-70 ${className}`}>
      {children}
    </Pressable>
  );
}
