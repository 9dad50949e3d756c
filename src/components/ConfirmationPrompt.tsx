import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';

export type ConfirmationPromptProps = {
  message: string;
  confirmAction: ButtonProps;
  dismissAction: ButtonProps;
};

/** A message over its confirm and dismiss buttons, as the content of a BottomSheet. */
export function ConfirmationPrompt({
  message,
  confirmAction,
  dismissAction,
}: ConfirmationPromptProps) {
  return (
    <>
      <AppText className="px-1">{message}</AppText>
      <Button variant="destructive" {...confirmAction} />
      <Button variant="outline" {...dismissAction} />
    </>
  );
}
