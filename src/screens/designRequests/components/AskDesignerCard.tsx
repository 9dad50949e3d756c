import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {PressableCard} from '@/components/Card';
import {Icon} from '@/components/Icon';
import {IconTile} from '@/components/IconTile';

export function AskDesignerCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <PressableCard
      className="flex-row items-center gap-3 p-4"
      onPress={() => navigation.navigate('DesignRequest')}>
      <IconTile icon="palette-outline" />
      <View className="flex-1">
        <AppText variant="strong">{t('designRequests.ask')}</AppText>
        <AppText variant="supporting">{t('designRequests.askHelp')}</AppText>
      </View>
      <Icon name="chevron-right" color="muted" />
    </PressableCard>
  );
}
