import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {BottomSheet} from '@/components/BottomSheet';
import {buildFilterFormValues, createFilterFormSchema} from '@/features/productFilters/filterForm';
import {EMPTY_FILTERS, type ProductFilters} from '@/features/productFilters/productFilters';
import {setCurrentSpaceId} from '@/features/spaces/spacesSlice';
import {useAppDispatch} from '@/hooks/storeHooks';
import {useCrossFieldValidation} from '@/hooks/useCrossFieldValidation';
import {SpaceEditor} from '@/screens/spaces/components/SpaceEditor';
import {useSpaceEditor} from '@/screens/spaces/useSpaceEditor';

import type {ListControls} from '../useListControls';
import {FilterButton} from './FilterButton';
import {FilterForm} from './FilterForm';

/** The filter button and its sheet. The space editor takes the form's place in that one sheet. */
export function FilterControl({controls}: {controls: ListControls}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({
    resolver: zodResolver(createFilterFormSchema()),
    defaultValues: buildFilterFormValues(controls.filters),
  });
  useCrossFieldValidation(form);
  const editor = useSpaceEditor({onSave: space => form.setValue('spaceId', space.id)});

  function openSheet() {
    Keyboard.dismiss();
    form.reset(buildFilterFormValues(controls.filters));
    setIsOpen(true);
  }

  function applyFilters(filters: ProductFilters) {
    if (filters.spaceId !== null) {
      // A product opened from the filtered list is checked against the same space.
      dispatch(setCurrentSpaceId(filters.spaceId));
    }
    controls.setFilters(filters);
    setIsOpen(false);
  }

  return (
    <>
      <FilterButton activeCount={controls.activeFilterCount} onPress={openSheet} />
      <BottomSheet
        title={editor.isOpen ? editor.title : t('shop.filters.title')}
        isOpen={isOpen}
        onClose={editor.isOpen ? editor.requestClose : () => setIsOpen(false)}>
        {editor.isOpen ? (
          <SpaceEditor editor={editor} />
        ) : (
          <FilterForm
            form={form}
            onSubmit={form.handleSubmit(applyFilters)}
            onReset={() => applyFilters(EMPTY_FILTERS)}
            onEditSpace={editor.openEditor}
          />
        )}
      </BottomSheet>
    </>
  );
}
