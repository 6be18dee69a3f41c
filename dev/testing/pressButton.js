import {act, fireEvent, screen} from '@testing-library/react-native';

/** Presses the last button called `name` (a dialog's, while one is open) and lets its promises settle. */
export function pressButton(name) {
  return act(async () =>
    fireEvent.press(screen.getAllByRole('button', {name}).at(-1)),
  );
}
