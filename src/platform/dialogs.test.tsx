import { toast } from 'burnt';
import { Alert, Appearance, Keyboard, Platform } from 'react-native';

import { createDialogs } from './dialogs';

jest.mock('burnt', () => ({ toast: jest.fn() }));
jest.mock('react-native/Libraries/Components/ToastAndroid/ToastAndroid', () => ({
  default: { LONG: 1 },
}));

it('shows both sentences of a toast', () => {
  createDialogs().showToast('Could not save. Try again.', 'error');

  expect(toast.mock.lastCall[0]).toMatchObject(
    Platform.select({
      ios: { title: 'Could not save', message: 'Try again.', preset: 'error' },
      android: { title: 'Could not save. Try again.' },
    }),
  );
});

it('shows an error for the long duration', () => {
  createDialogs().showToast('Could not save', 'error');

  expect(toast.mock.lastCall[0].duration * 1000).toBe(Platform.select({ ios: 5000, android: 1 }));
});

it("overrides the system's color scheme with the theme", () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  createDialogs().setTheme('dark');

  expect(setColorScheme).toHaveBeenCalledWith('dark');
});

it.each([
  ['bottom', false],
  ['top', true],
])('shows a toast at the %s when Keyboard.isVisible() is %s', (expectedEdge, isVisible) => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(isVisible);

  createDialogs().showToast('Saved', 'success');

  expect(toast.mock.lastCall[0].from).toBe(expectedEdge);
});

describe('requestConfirmation', () => {
  const showAlert = jest.spyOn(Alert, 'alert').mockImplementation();
  const confirmation = {
    title: 'Discard changes?',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  };

  it.each([
    ['Discard', true],
    ['Keep editing', false],
  ])('resolves the button %s to %s', async (label, expected) => {
    const isConfirmed = createDialogs().requestConfirmation(confirmation);

    showAlert.mock.lastCall[2].find((button) => button.text === label).onPress();

    expect(await isConfirmed).toBe(expected);
  });

  it('resolves to false when the dialog is dismissed', async () => {
    const isConfirmed = createDialogs().requestConfirmation(confirmation);

    showAlert.mock.lastCall[3].onDismiss();

    expect(await isConfirmed).toBe(false);
  });
});
