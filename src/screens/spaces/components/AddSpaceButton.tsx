import {useTranslation} from 'react-i18next';

import {Button, type ButtonProps} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {MAX_SPACE_COUNT, selectCanAddSpace} from '@/features/spaces/spacesSlice';
import {useAppSelector} from '@/hooks/storeHooks';

/** A notice replaces the button once MAX_SPACE_COUNT spaces exist. */
export function AddSpaceButton(buttonProps: Pick<ButtonProps, 'variant' | 'onPress'>) {
  const {t} = useTranslation();
  const canAddSpace = useAppSelector(selectCanAddSpace);
  return canAddSpace ? (
    <Button icon="plus" label={t('spaces.add')} {...buttonProps} />
  ) : (
    <Notice message={t('spaces.limitReached', {maxCount: MAX_SPACE_COUNT})} />
  );
}
