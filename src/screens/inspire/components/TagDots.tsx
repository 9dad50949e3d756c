import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import type {PositionedTag} from '@/features/albums/albumProducts';
import type {Point, Rect} from '@/utils/geometry';

const DOT_SIZE = 22;
const TARGET_SIZE = 44;

function centerSquare({x, y}: Point, size: number): Rect {
  return {left: x - size / 2, top: y - size / 2, width: size, height: size};
}

type Props = {
  tags: PositionedTag[];
  selectedId: string | undefined;
  onPress: (productId: string) => void;
};

/**
 * Draws every 44-point touch target first and every visible dot over them, so that the target of
 * one tag never covers the dot of a close neighbour.
 */
export function TagDots({tags, selectedId, onPress}: Props) {
  const {t} = useTranslation();
  return (
    <>
      {tags.map(({product, point}) => (
        <Pressable
          key={product.id}
          accessible={false}
          tabIndex={-1}
          onPress={() => onPress(product.id)}
          style={centerSquare(point, TARGET_SIZE)}
          className="absolute"
        />
      ))}
      {tags.map(({product, point}) => (
        <Pressable
          key={product.id}
          role="button"
          aria-label={t('inspire.showTag', {name: product.name})}
          aria-expanded={product.id === selectedId}
          onPress={() => onPress(product.id)}
          style={centerSquare(point, DOT_SIZE)}
          className={`absolute items-center justify-center rounded-full border border-on-accent/70 active:opacity-70 ${product.id === selectedId ? 'bg-accent' : 'bg-scrim/50'}`}>
          <View className="h-2 w-2 rounded-full bg-on-accent" />
        </Pressable>
      ))}
    </>
  );
}
