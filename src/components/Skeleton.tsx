import type {ComponentClass} from 'react';
import {StyleSheet, useWindowDimensions, View, type ViewStyle} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {createShimmerPlaceholder} from 'react-native-shimmer-placeholder';

import {usePalette} from '@/theme/usePalette';

import {Card} from './Card';

function HorizontalGradient({colors, style}: {colors: string[]; style: ViewStyle}) {
  const gradient = `linear-gradient(90deg, ${colors.join(', ')})`;
  return <View style={[style, {experimental_backgroundImage: gradient}]} />;
}

// The library's types ask for a class, although it renders any component.
const Shimmer = createShimmerPlaceholder(HorizontalGradient as unknown as ComponentClass);

const styles = StyleSheet.create({shimmer: {position: 'absolute', width: '100%', height: '100%'}});

/** A shimmering block. `className` gives it the size and shape of the content it precedes. */
export function Skeleton({className}: {className: string}) {
  const palette = usePalette();
  const {width} = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  return (
    <View className={`overflow-hidden ${className}`}>
      <Shimmer
        width={width}
        style={styles.shimmer}
        shimmerColors={[palette.placeholder, palette.surface, palette.placeholder]}
        stopAutoRun={isMotionReduced}
        isInteraction={false}
      />
    </View>
  );
}

/** A column of card-shaped skeletons. `cardClassName` sets the height of one card. */
export function CardListSkeleton({cardClassName}: {cardClassName: string}) {
  return (
    <View className="gap-3 p-4">
      {[0, 1, 2, 3].map(index => (
        <Skeleton key={index} className={`rounded-card ${cardClassName}`} />
      ))}
    </View>
  );
}

/** A card with a picture over three lines. `pictureClassName` sets the picture's shape. */
export function PictureCardSkeleton({pictureClassName}: {pictureClassName: string}) {
  return (
    <Card>
      <Skeleton className={pictureClassName} />
      <View className="gap-3 p-4">
        <View className="h-4 w-4/5 rounded-full bg-placeholder" />
        <View className="h-4 w-3/5 rounded-full bg-placeholder" />
        <View className="h-4 w-2/5 rounded-full bg-placeholder" />
      </View>
    </Card>
  );
}

/** A column of bundle or album cards. */
export function CoverListSkeleton() {
  return (
    <View className="gap-3 p-4">
      {[0, 1, 2].map(index => (
        <PictureCardSkeleton key={index} pictureClassName="aspect-[4/3]" />
      ))}
    </View>
  );
}

/** A full-width picture over a title and details. `heroClassName` sets the picture's shape. */
export function DetailSkeleton({heroClassName}: {heroClassName: string}) {
  return (
    <>
      <Skeleton className={heroClassName} />
      <View className="gap-3 p-4">
        <Skeleton className="h-7 w-3/4 rounded-badge" />
        <Skeleton className="h-7 w-2/5 rounded-badge" />
        <Skeleton className="mt-3 h-40 rounded-card" />
      </View>
    </>
  );
}
