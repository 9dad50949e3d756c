import {act, fireEvent, screen} from '@testing-library/react-native';

/** Presses the button named `name` once it is on screen and enabled. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', {name, disabled: false});
  await act(async () => fireEvent.press(button));
}

/** Types into the fields that the keys of `textsByLabel` name. */
export async function fillFields(textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
  }
}

export async function selectChip(name: string): Promise<void> {
  const chip = await screen.findByRole('radio', {name});
  await act(async () => fireEvent.press(chip));
}

/** Returns the visible texts that match `pattern`, in screen order. */
export function getTexts(pattern: RegExp): string[] {
  return screen.queryAllByText(pattern).map(element => element.props.children);
}
