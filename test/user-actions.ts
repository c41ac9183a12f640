import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './render-app';

/** Presses the control, then lets the writes and navigation that it started finish. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export async function typeText(label: string | RegExp, text: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText(label), text);
}
