import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ServicesContext } from '@/hooks/use-services';
import { buildServices } from '@test/build-services';

import { ConfirmDialog } from './confirm-dialog';
import { ModalScreen, Sheet } from './modal-screen';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

afterEach(() => jest.restoreAllMocks());

function renderOnPhone(element) {
  return render(
    <ServicesContext value={buildServices()}>
      <SafeAreaInsetsContext value={INSETS}>{element}</SafeAreaInsetsContext>
    </ServicesContext>,
  );
}

function buildDialog(onConfirm = jest.fn()) {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="They haven’t been saved."
      confirmLabel="Discard"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />
  );
}

it('confirms on iOS only once the dialog has left the screen', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const onConfirm = jest.fn();
  await renderOnPhone(buildDialog(onConfirm));

  await fireEvent.press(screen.getByRole('button', { name: 'Discard' }));

  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(onConfirm).toHaveBeenCalledTimes(1);
});

it.each([
  ['dialog', buildDialog()],
  ['sheet', <Sheet key="sheet" title="Front tire" onClose={jest.fn()} />],
])('dismisses the keyboard when a %s opens', async (_name, element) => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderOnPhone(element);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it.each([
  { isAboveKeyboard: true, isVisible: true, paddingBottom: 300 },
  { isAboveKeyboard: true, isVisible: false, paddingBottom: 34 },
  { isAboveKeyboard: false, isVisible: true, paddingBottom: 34 },
])(
  'pads a screen by $paddingBottom with isAboveKeyboard $isAboveKeyboard and isVisible $isVisible',
  async ({ isAboveKeyboard, isVisible, paddingBottom }) => {
    useKeyboardState.mockImplementation((selector) => selector({ isVisible, height: 300 }));

    await renderOnPhone(<ModalScreen title="Choose a track" isAboveKeyboard={isAboveKeyboard} />);

    expect(screen.root).toHaveStyle({ paddingBottom });
  },
);
