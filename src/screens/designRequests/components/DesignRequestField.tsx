import {useTranslation} from 'react-i18next';

import {FormTextField} from '@/components/FormTextField';
import type {DesignRequestDraft} from '@/features/designRequests/designRequestDraftSlice';

import type {DesignRequestForm} from '../useDesignRequestForm';
import {BudgetField} from './BudgetField';
import {ChoiceField} from './ChoiceField';
import {NotesField} from './NotesField';

export type FieldName = keyof DesignRequestDraft;

/** In display order. */
export const FIELD_NAMES: FieldName[] = [
  'roomType',
  'roomSize',
  'style',
  'budget',
  'notes',
  'contactTime',
];

export function DesignRequestField({form, name}: {form: DesignRequestForm; name: FieldName}) {
  const {t} = useTranslation();
  switch (name) {
    case 'roomType':
    case 'style':
    case 'contactTime':
      return <ChoiceField form={form} name={name} />;
    case 'roomSize':
      return (
        <FormTextField
          control={form.control}
          name={name}
          label={t('designRequests.roomSize')}
          placeholder={t('designRequests.roomSizePlaceholder')}
          enterKeyHint="done"
        />
      );
    case 'budget':
      return <BudgetField form={form} />;
    case 'notes':
      return <NotesField form={form} />;
  }
}
