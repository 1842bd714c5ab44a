import { fireEvent, screen } from '@testing-library/react-native';

import { updateApp } from './render-app';

export const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

export const getHeading = (name: string | RegExp) => screen.getByRole('heading', { name });

export function pressControl(name: string | RegExp, role: string) {
  return updateApp(() => fireEvent.press(screen.getByRole(role, { name })));
}

export function pressButton(name: string | RegExp) {
  return pressControl(name, 'button');
}

export function fillField(label: string, text: string) {
  return updateApp(() => fireEvent.changeText(screen.getByLabelText(label), text));
}
