import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {DividedCard} from '@/components/DividedCard';
import {EmptyState} from '@/components/EmptyState';
import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';
import {selectSpaces} from '@/features/spaces/spacesSlice';
import {useAppSelector} from '@/hooks/storeHooks';

import {AddSpaceButton} from './components/AddSpaceButton';
import {SpaceEditorSheet} from './components/SpaceEditor';
import {SpaceRow} from './components/SpaceRow';
import {useSpaceEditor} from './useSpaceEditor';

export function SpacesScreen() {
  const {t} = useTranslation();
  const spaces = useAppSelector(selectSpaces);
  const editor = useSpaceEditor();
  return (
    <Screen header={t('spaces.title')}>
      {spaces.length === 0 ? (
        <EmptyState
          icon="floor-plan"
          title={t('spaces.emptyTitle')}
          help={t('spaces.emptyHelp')}
          action={{label: t('spaces.add'), icon: 'plus', onPress: editor.openEditor}}
        />
      ) : (
        <ScrollContent>
          <View className="gap-2">
            <DividedCard>
              {spaces.map(space => (
                <SpaceRow key={space.id} space={space} onEdit={editor.openEditor} />
              ))}
            </DividedCard>
            <AppText variant="supporting" className="px-1">
              {t('spaces.storageNote')}
            </AppText>
          </View>
          <AddSpaceButton variant="primary" onPress={editor.openEditor} />
        </ScrollContent>
      )}
      <SpaceEditorSheet editor={editor} />
    </Screen>
  );
}
