import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from '@/components/ui/Touchable';

const onSecondPress = jest.fn();

function renderControls(secondProps = {}) {
  render(
    <>
      <Touchable aria-label="First" onPress={() => undefined} />
      <Touchable aria-label="Second" onPress={onSecondPress} {...secondProps} />
    </>,
  );
}

function tapControl(name, pageX = 100) {
  const control = screen.getByRole('button', { name });
  fireEvent(control, 'pressIn', { nativeEvent: { pageX, pageY: 100 } });
  fireEvent.press(control);
}

beforeAll(() => jest.useFakeTimers());
beforeEach(() => {
  jest.advanceTimersByTime(1_000);
  onSecondPress.mockClear();
});

it('ignores a second tap at the same position, also on another control', () => {
  renderControls();
  tapControl('First');

  jest.advanceTimersByTime(250);
  tapControl('Second');

  expect(onSecondPress).not.toHaveBeenCalled();
});

it('accepts a tap at the same position after 500 ms', () => {
  renderControls();
  tapControl('First');

  jest.advanceTimersByTime(500);
  tapControl('Second');

  expect(onSecondPress).toHaveBeenCalledTimes(1);
});

it('accepts an immediate tap at another position', () => {
  renderControls();
  tapControl('First');

  tapControl('Second', 160);

  expect(onSecondPress).toHaveBeenCalledTimes(1);
});

it('accepts both taps on a repeatable control', () => {
  renderControls({ isRepeatable: true });

  tapControl('Second');
  tapControl('Second');

  expect(onSecondPress).toHaveBeenCalledTimes(2);
});

it('accepts an immediate activation by a screen reader', () => {
  renderControls();
  tapControl('First');

  fireEvent.press(screen.getByRole('button', { name: 'Second' }));

  expect(onSecondPress).toHaveBeenCalledTimes(1);
});
