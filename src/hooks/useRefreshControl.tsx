import {type ReactElement, useState} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';

import {usePalette} from '@/theme/usePalette';

/** Returns a pull-to-refresh control that spins only for a pull, not for a background refetch. */
export function useRefreshControl(refetch: () => unknown): ReactElement<RefreshControlProps> {
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[palette['accent-text']]}
      tintColor={palette['accent-text']}
      progressBackgroundColor={palette.surface}
    />
  );
}
