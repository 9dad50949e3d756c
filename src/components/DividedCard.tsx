import {Children, isValidElement, type ReactNode} from 'react';
import {View} from 'react-native';

import {Card} from './Card';

/** A card with a divider between its rows. */
export function DividedCard({children}: {children: ReactNode}) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      {rows.map((row, index) => (
        <View key={row.key} className={`border-outline ${index > 0 ? 'border-t' : ''}`}>
          {row}
        </View>
      ))}
    </Card>
  );
}
