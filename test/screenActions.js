import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the element with this accessible name and role, once it is on screen. */
export async function press(name, role = 'button') {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
}

/** Replaces the text of the field with this label. */
export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
