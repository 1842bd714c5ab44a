import { fireEvent, screen } from '@testing-library/react-native';

import { updateApp } from './render-app';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await updateApp();
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await updateApp();
}
