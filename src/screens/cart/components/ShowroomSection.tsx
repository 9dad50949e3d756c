import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {PressableCard} from '@/components/Card';
import {Icon} from '@/components/Icon';
import {IconTile} from '@/components/IconTile';
import {Notice} from '@/components/Notice';
import {Section} from '@/components/Section';
import {ShowroomSummary} from '@/components/ShowroomSummary';

import type {ShowroomSelection} from '../useShowroomSelection';

type Props = {selection: ShowroomSelection; onPress: () => void};

export function ShowroomSection({selection: {showroom, isClosed}, onPress}: Props) {
  const {t} = useTranslation();
  return (
    <Section title={t('cart.collectFrom')}>
      {isClosed && <Notice tone="warning" message={t('cart.showroomClosed')} />}
      <PressableCard className="flex-row items-center gap-3 p-4" onPress={onPress}>
        {showroom ? (
          <>
            <ShowroomSummary showroom={showroom} />
            <AppText variant="chip" color="accent-text">
              {t('cart.changeShowroom')}
            </AppText>
          </>
        ) : (
          <>
            <IconTile icon="storefront-outline" />
            <View className="flex-1">
              <AppText variant="strong">{t('cart.chooseShowroom')}</AppText>
              <AppText variant="supporting">{t('cart.chooseShowroomHelp')}</AppText>
            </View>
            <Icon name="chevron-right" color="muted" />
          </>
        )}
      </PressableCard>
    </Section>
  );
}
