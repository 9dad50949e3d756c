import {AppText} from './AppText';
import {BottomSheet} from './BottomSheet';
import {Button, type ButtonProps} from './Button';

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
      <AppText className="px-1">{message}</AppText>
      <Button variant="destructive" {...confirmAction} />
      <Button variant="outline" label={dismissLabel} onPress={sheetProps.onClose} />
    </BottomSheet>
  );
}
