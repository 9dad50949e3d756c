import {useTranslation} from 'react-i18next';

import {BottomSheet} from '@/components/BottomSheet';
import {ConfirmationPrompt, type ConfirmationPromptProps} from '@/components/ConfirmationPrompt';
import {useAnnouncement} from '@/hooks/useAnnouncement';

import type {SpaceEditorState} from '../useSpaceEditor';
import {SpaceForm} from './SpaceForm';

function ConfirmationStep(promptProps: ConfirmationPromptProps) {
  useAnnouncement(promptProps.message);
  return <ConfirmationPrompt {...promptProps} />;
}

/** The editor's current step, as the content of a BottomSheet. */
export function SpaceEditor({editor}: {editor: SpaceEditorState}) {
  const {t} = useTranslation();
  const showForm = () => editor.setStep('form');
  switch (editor.step) {
    case 'form':
      return <SpaceForm editor={editor} />;
    case 'confirmDelete':
      return (
        <ConfirmationStep
          message={t('spaces.editor.deleteMessage', {name: editor.editedSpace?.name})}
          confirmAction={{label: t('spaces.editor.confirmDelete'), onPress: editor.deleteSpace}}
          dismissAction={{label: t('spaces.editor.keep'), onPress: showForm}}
        />
      );
    case 'confirmDiscard':
      return (
        <ConfirmationStep
          message={t('spaces.editor.discardMessage')}
          confirmAction={{label: t('spaces.editor.discard'), onPress: editor.closeEditor}}
          dismissAction={{label: t('spaces.editor.keepEditing'), onPress: showForm}}
        />
      );
  }
}

export function SpaceEditorSheet({editor}: {editor: SpaceEditorState}) {
  return (
    <BottomSheet title={editor.title} isOpen={editor.isOpen} onClose={editor.requestClose}>
      <SpaceEditor editor={editor} />
    </BottomSheet>
  );
}
