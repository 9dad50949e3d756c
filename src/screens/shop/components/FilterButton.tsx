import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';

export function FilterButton({activeCount, onPress}: {activeCount: number; onPress: () => void}) {
  const {t} = useTranslation();
  const isActive = activeCount > 0;
  const title = t('shop.filters.title');
  return (
    <Pressable
      role="button"
      aria-label={isActive ? t('shop.filters.activeLabel', {count: activeCount}) : title}
      onPress={onPress}
      className="py-1 active:opacity-70">
      <View
        className={`min-h-9 flex-row items-center gap-1.5 rounded-full border bg-surface px-3 ${isActive ? 'border-accent-text' : 'border-outline'}`}>
        <Icon name="tune-variant" size={16} />
        <AppText variant="chip" color="accent-text">
          {title}
        </AppText>
        {isActive && (
          <View className="-mr-1 min-w-5 items-center rounded-full bg-accent px-1 py-0.5">
            <AppText variant="badge" color="on-accent">
              {activeCount}
            </AppText>
          </View>
        )}
      </View>
    </Pressable>
  );
}
