import { act, fireEvent, screen } from '@testing-library/react-native';

/** Replaces the text of each field, given by label. */
export async function fillFields(texts: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(texts)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
  }
}

/** Presses the last control of that name, which is the one in a sheet when there is one. */
export async function pressControl(
  role: string,
  name: string | RegExp,
): Promise<void> {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(controls.at(-1)!));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}
