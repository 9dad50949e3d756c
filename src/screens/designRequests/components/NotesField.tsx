import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {FormTextField} from '@/components/FormTextField';
import {countCharacters, MAX_NOTES_LENGTH} from '@/features/designRequests/designRequestForm';

import type {DesignRequestForm} from '../useDesignRequestForm';

/** Shows a counter and sets no maxLength, which would silently truncate pasted text. */
export function NotesField({form}: {form: DesignRequestForm}) {
  const {t} = useTranslation();
  const length = countCharacters(useWatch({control: form.control, name: 'notes'}));
  return (
    <View>
      <FormTextField
        control={form.control}
        name="notes"
        label={t('designRequests.notes')}
        placeholder={t('designRequests.notesPlaceholder')}
        multiline
      />
      <AppText
        variant="supporting"
        color={length > MAX_NOTES_LENGTH ? 'error' : 'muted'}
        className="mt-1 self-end">
        {t('designRequests.notesCounter', {length, maxLength: MAX_NOTES_LENGTH})}
      </AppText>
    </View>
  );
}
