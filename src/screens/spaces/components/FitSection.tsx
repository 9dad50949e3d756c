import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {DividedCard} from '@/components/DividedCard';
import {IconTile} from '@/components/IconTile';
import {Section} from '@/components/Section';
import {selectCurrentSpace, selectSpaces, setCurrentSpaceId} from '@/features/spaces/spacesSlice';
import {useAppDispatch, useAppSelector} from '@/hooks/storeHooks';
import type {Product} from '@/services/generatedApi';

import {useSpaceEditor} from '../useSpaceEditor';
import {AddSpaceButton} from './AddSpaceButton';
import {FitVerdict} from './FitVerdict';
import {SpaceChips} from './SpaceChips';
import {SpaceEditorSheet} from './SpaceEditor';
import {SpaceRow} from './SpaceRow';

function FitIntroduction() {
  const {t} = useTranslation();
  return (
    <View className="flex-row items-center gap-3 p-4">
      <IconTile icon="floor-plan" />
      <AppText className="flex-1">{t('spaces.emptyHelp')}</AppText>
    </View>
  );
}

export function FitSection({product}: {product: Product}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const spaceCount = useAppSelector(selectSpaces).length;
  const space = useAppSelector(selectCurrentSpace);
  const editor = useSpaceEditor();
  return (
    <Section title={t('spaces.fit.title')}>
      {spaceCount > 1 && (
        <SpaceChips
          selectedSpaceId={space?.id}
          onSelect={spaceId => dispatch(setCurrentSpaceId(spaceId))}
        />
      )}
      <DividedCard>
        {space ? <FitVerdict product={product} space={space} /> : <FitIntroduction />}
        {space && <SpaceRow space={space} onEdit={editor.openEditor} />}
        <View className="p-1">
          <AddSpaceButton variant="text" onPress={editor.openEditor} />
        </View>
      </DividedCard>
      <SpaceEditorSheet editor={editor} />
    </Section>
  );
}
