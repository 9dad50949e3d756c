import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {BottomSheet} from '@/components/BottomSheet';
import {Icon} from '@/components/Icon';
import {Notice} from '@/components/Notice';
import {QueryView} from '@/components/QueryView';
import {ShowroomSummary} from '@/components/ShowroomSummary';
import {Skeleton} from '@/components/Skeleton';
import {selectShowroomId, setShowroomId} from '@/features/cart/cartSlice';
import {useAppDispatch, useAppSelector} from '@/hooks/storeHooks';
import {useListShowroomsQuery} from '@/services/catalogApi';
import type {Showroom} from '@/services/generatedApi';

function ShowroomOption({showroom, onPress}: {showroom: Showroom; onPress: () => void}) {
  const isSelected = useAppSelector(selectShowroomId) === showroom.id;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-card border-[1.5px] bg-surface p-4 active:opacity-70 ${isSelected ? 'border-accent-text' : 'border-outline'}`}>
      <ShowroomSummary showroom={showroom} />
      <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} />
    </Pressable>
  );
}

type Props = {isOpen: boolean; onClose: () => void; onSelect?: () => void};

export function ShowroomSheet({isOpen, onClose, onSelect}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const query = useListShowroomsQuery();

  function selectShowroom(showroom: Showroom) {
    dispatch(setShowroomId(showroom.id));
    onClose();
    onSelect?.();
  }

  return (
    <BottomSheet title={t('cart.chooseShowroom')} isOpen={isOpen} onClose={onClose}>
      <QueryView query={query} skeleton={<Skeleton className="h-56 rounded-card" />}>
        {showrooms =>
          showrooms.length === 0 ? (
            <Notice tone="warning" message={t('cart.noShowrooms')} />
          ) : (
            <View role="radiogroup" className="gap-3">
              {showrooms.map(showroom => (
                <ShowroomOption
                  key={showroom.id}
                  showroom={showroom}
                  onPress={() => selectShowroom(showroom)}
                />
              ))}
            </View>
          )
        }
      </QueryView>
    </BottomSheet>
  );
}
