import {useNavigation, useNavigationState, useRoute} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from './AppText';
import {IconButton} from './IconButton';

/** The accent bar under the status bar. A string child is drawn as the screen's title. */
export function ScreenHeader({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstInStack = useNavigationState(state => state.routes[0]?.key === route.key);
  const insets = useSafeAreaInsets();
  return (
    <View className="bg-accent" style={{paddingTop: insets.top}}>
      <View
        className={`min-h-14 flex-row items-center gap-1 py-1.5 pr-4 ${isFirstInStack ? 'pl-4' : 'pl-1'}`}>
        {!isFirstInStack && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            color="on-accent"
            onPress={() => navigation.goBack()}
          />
        )}
        {typeof children === 'string' ? (
          <AppText
            role="heading"
            variant="title"
            color="on-accent"
            numberOfLines={1}
            className="flex-1">
            {children}
          </AppText>
        ) : (
          children
        )}
      </View>
    </View>
  );
}
