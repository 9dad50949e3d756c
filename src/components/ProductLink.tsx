import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Pressable} from 'react-native';

type Props = {productId: string; className?: string; children: ReactNode};

export function ProductLink({productId, className = '', children}: Props) {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('ProductDetail', {productId})}
      className={`active:opacity-70 ${className}`}>
      {children}
    </Pressable>
  );
}
