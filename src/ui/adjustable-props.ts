import type { ViewProps } from 'react-native';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Lets a screen reader change a view's value one step at a time, instead of by a drag. */
export function createAdjustableProps(onStep: (step: 1 | -1) => void): ViewProps {
  return {
    accessible: true,
    // iOS derives its adjustable trait from this value only, and not from `role="slider"`.
    accessibilityRole: 'adjustable',
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
