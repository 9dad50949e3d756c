import {Screen} from '@/components/Screen';
import type {ScreenProps} from '@/screens/ScreenProps';

import {ListToolbar} from './components/ListToolbar';
import {ProductResultList} from './components/ProductResultList';
import {useListControls} from './useListControls';

export function ProductListScreen({route}: ScreenProps<'ProductList'>) {
  const controls = useListControls({category: route.params.categorySlug});
  return (
    <Screen header={route.params.title}>
      <ListToolbar controls={controls} />
      <ProductResultList controls={controls} />
    </Screen>
  );
}
