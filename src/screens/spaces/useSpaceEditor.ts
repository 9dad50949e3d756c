import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {buildSpaceFormValues, createSpaceFormSchema} from '@/features/spaces/spaceForm';
import {removeSpace, selectSpaces, type Space, upsertSpace} from '@/features/spaces/spacesSlice';
import {useAppDispatch, useAppSelector} from '@/hooks/storeHooks';
import {useCrossFieldValidation} from '@/hooks/useCrossFieldValidation';

// Confirmations are steps of one sheet, because iOS cannot present a second Modal over the first.
type EditorStep = 'form' | 'confirmDelete' | 'confirmDiscard';

/** Holds the state of a SpaceEditor, for the sheet that shows it. */
export function useSpaceEditor({onSave}: {onSave?: (space: Space) => void} = {}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const [step, setStep] = useState<EditorStep>('form');
  const [editedSpace, setEditedSpace] = useState<Space>();
  const otherSpaces = useAppSelector(selectSpaces).filter(({id}) => id !== editedSpace?.id);
  const form = useForm({
    resolver: zodResolver(createSpaceFormSchema(otherSpaces)),
    defaultValues: buildSpaceFormValues(undefined),
  });
  useCrossFieldValidation(form);
  const {isDirty} = form.formState;

  /** Opens the form for `space`, or for a new space if it is absent. */
  function openEditor(space?: Space) {
    form.reset(buildSpaceFormValues(space));
    setEditedSpace(space);
    setStep('form');
    setIsOpen(true);
  }

  function closeEditor() {
    setIsOpen(false);
  }

  /** Leaves a confirmation, or asks before unsaved text is lost, or closes. */
  function requestClose() {
    if (step !== 'form') {
      setStep('form');
    } else if (isDirty) {
      setStep('confirmDiscard');
    } else {
      closeEditor();
    }
  }

  const saveSpace = form.handleSubmit(space => {
    dispatch(upsertSpace(space));
    closeEditor();
    onSave?.(space);
  });

  function deleteSpace() {
    dispatch(removeSpace(form.getValues('id')));
    closeEditor();
  }

  const titlesByStep = {
    form: t(editedSpace ? 'spaces.editor.editTitle' : 'spaces.add'),
    confirmDelete: t('spaces.editor.deleteTitle'),
    confirmDiscard: t('spaces.editor.discardTitle'),
  };

  return {
    isOpen,
    title: titlesByStep[step],
    step,
    editedSpace,
    form,
    setStep,
    openEditor,
    closeEditor,
    requestClose,
    saveSpace,
    deleteSpace,
  };
}

export type SpaceEditorState = ReturnType<typeof useSpaceEditor>;
