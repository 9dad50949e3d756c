import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';

import {selectShowroomId} from '@/features/cart/cartSlice';
import {useAppSelector} from '@/hooks/storeHooks';
import {useListShowroomsQuery} from '@/services/catalogApi';
import type {Showroom} from '@/services/generatedApi';

export type ShowroomSelection = {
  showroom: Showroom | undefined;
  /** The shopper chose a showroom that is not active now. */
  isClosed: boolean;
  refetch: () => void;
};

export function useShowroomSelection(): ShowroomSelection {
  const showroomId = useAppSelector(selectShowroomId);
  const {data: showrooms, refetch} = useListShowroomsQuery();

  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );

  const showroom = showrooms?.find(({id}) => id === showroomId);
  const isClosed = showroomId !== null && showrooms !== undefined && showroom === undefined;
  return {showroom, isClosed, refetch};
}
