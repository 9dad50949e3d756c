import type {ReactNode, Ref} from 'react';
import {type ScrollView, type ScrollViewProps, View} from 'react-native';

import {KeyboardAwareScrollView} from './KeyboardAwareScrollView';

type Props = Pick<ScrollViewProps, 'refreshControl'> & {
  /** Drawn edge to edge above the padded children. */
  hero?: ReactNode;
  children: ReactNode;
  ref?: Ref<ScrollView>;
};

/** A screen's scrolling body, with the standard margin and the gap between sections. */
export function ScrollContent({hero, children, ...scrollProps}: Props) {
  return (
    <KeyboardAwareScrollView {...scrollProps}>
      {hero}
      <View className="gap-6 px-4 pb-12 pt-4">{children}</View>
    </KeyboardAwareScrollView>
  );
}
