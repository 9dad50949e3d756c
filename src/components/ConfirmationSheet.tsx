import {BottomSheet} from './BottomSheet';
import {type ButtonProps} from './Button';
import {ConfirmationPrompt} from './ConfirmationPrompt';

type Props = {
  title: string;
  message: string;
  confirmAction: ButtonProps;
  dismissLabel: string;
  isOpen: boolean;
  onClose: () => void;
};

/** Asks before an action that cannot be undone. */
export function ConfirmationSheet({message, confirmAction, dismissLabel, ...sheetProps}: Props) {
  return (
    <BottomSheet {...sheetProps}>
      <ConfirmationPrompt
        message={message}
        confirmAction={confirmAction}
        dismissAction={{label: dismissLabel, onPress: sheetProps.onClose}}
      />
    </BottomSheet>
  );
}
