import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Role } from 'react-native';

/** Waits until the control is enabled. A sheet renders after its screen, so the last match is the topmost. */
export async function pressControl(role: Role, name: string | RegExp) {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  // `fireEvent` returns the handler's promise, which can stay pending, as for a stalled upload.
  await act(async () => void fireEvent.press(controls.at(-1)));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    const input = await screen.findByLabelText(label);
    await act(async () => void fireEvent.changeText(input, text));
  }
}
