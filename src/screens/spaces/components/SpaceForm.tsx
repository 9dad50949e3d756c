import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {FormTextField} from '@/components/FormTextField';
import {LENGTH_RANGE_CM} from '@/features/spaces/spaceForm';
import {AXES} from '@/utils/dimensions';

import type {SpaceEditorState} from '../useSpaceEditor';

export function SpaceForm({editor}: {editor: SpaceEditorState}) {
  const {t} = useTranslation();
  const {form, saveSpace} = editor;
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('spaces.editor.name')}
        placeholder={t('spaces.editor.namePlaceholder')}
        autoCapitalize="sentences"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('width_cm')}
      />
      <View className="gap-2">
        <View className="flex-row gap-3">
          {AXES.map((axis, index) => {
            const nextAxis = AXES[index + 1];
            return (
              <View key={axis} className="flex-1">
                <FormTextField
                  control={form.control}
                  name={axis}
                  label={t(`spaces.axes.${axis}`)}
                  placeholder={t('spaces.editor.unit')}
                  inputMode="decimal"
                  enterKeyHint={nextAxis ? 'next' : 'done'}
                  submitBehavior="submit"
                  onSubmitEditing={() => (nextAxis ? form.setFocus(nextAxis) : saveSpace())}
                />
              </View>
            );
          })}
        </View>
        <AppText variant="supporting">{t('spaces.editor.lengthHelp', LENGTH_RANGE_CM)}</AppText>
      </View>
      <Button label={t('spaces.editor.save')} onPress={saveSpace} />
      {editor.editedSpace && (
        <Button
          variant="destructive"
          label={t('spaces.editor.delete')}
          onPress={() => editor.setStep('confirmDelete')}
        />
      )}
    </>
  );
}
