import { act, fireEvent, screen } from '@testing-library/react-native';

type Element = Parameters<typeof fireEvent>[0];

/** Fires an event, then waits for the promises that its handler starts. */
export async function fireAndSettle(
  element: Element,
  eventName: string,
  ...args: unknown[]
): Promise<void> {
  await act(() => {
    fireEvent(element, eventName, ...args);
    return Promise.resolve();
  });
}

export function pressButton(name: string | RegExp): Promise<void> {
  return fireAndSettle(screen.getByRole('button', { name }), 'press');
}

export function selectOption(name: string | RegExp): Promise<void> {
  return fireAndSettle(screen.getByRole('radio', { name }), 'press');
}

/** Replaces the text of the field with the accessibility label `label`. */
export function enterText(label: string, text: string): Promise<void> {
  return fireAndSettle(screen.getByLabelText(label), 'changeText', text);
}

/** Sets the switch or slider with the accessibility label `label`. */
export function setControlValue(label: string, value: boolean | number): Promise<void> {
  return fireAndSettle(screen.getByLabelText(label), 'valueChange', value);
}
