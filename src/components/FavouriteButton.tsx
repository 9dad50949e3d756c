import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {selectIsOffline} from '@/features/connectivity/connectivitySlice';
import {selectIsFavourite, setFavourite} from '@/features/favourites/favourites';
import {showToast} from '@/features/toast/toastSlice';
import {useAppDispatch, useAppSelector} from '@/hooks/storeHooks';
import {useRequireSignIn} from '@/hooks/useRequireSignIn';
import type {Product} from '@/services/generatedApi';

import {Icon} from './Icon';

/** The heart in the top right corner of its parent. */
export function FavouriteButton({product}: {product: Product}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const isOffline = useAppSelector(selectIsOffline);
  const isFavourite = useAppSelector(state => selectIsFavourite(state, product.id));

  function toggleFavourite() {
    requireSignIn(() => dispatch(setFavourite(product, !isFavourite)));
  }

  function showOfflineReason() {
    const message = t('account.favourites.offline');
    dispatch(showToast({tone: 'warning', title: t('common.offlineTitle'), message}));
  }

  return (
    <Pressable
      role="button"
      aria-label={t(`account.favourites.${isFavourite ? 'remove' : 'add'}`, {name: product.name})}
      onPress={isOffline ? showOfflineReason : toggleFavourite}
      className="absolute right-0 top-0 p-2 active:opacity-60">
      <View
        className={`h-9 w-9 items-center justify-center rounded-full bg-surface ${isOffline ? 'opacity-60' : ''}`}>
        <Icon
          name={isFavourite ? 'heart' : 'heart-outline'}
          size={20}
          color={isFavourite ? 'error' : 'foreground'}
        />
      </View>
    </Pressable>
  );
}
