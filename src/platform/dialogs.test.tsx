import { toast } from 'burnt';
import { Alert, Platform } from 'react-native';

import { createDialogs } from './dialogs';

jest.mock('burnt', () => ({ toast: jest.fn() }));

it('shows both sentences of a toast', () => {
  createDialogs().showToast('Could not save. Try again.', 'error');

  expect(toast.mock.lastCall[0]).toMatchObject(
    Platform.select({
      ios: { title: 'Could not save', message: 'Try again.', preset: 'error' },
      android: { title: 'Could not save. Try again.' },
    }),
  );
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
