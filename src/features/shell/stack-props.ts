import { renderScreenLayout } from '../../providers/screen-visibility';

/** The props of every `Stack`. */
export const STACK_PROPS = {
  screenLayout: renderScreenLayout,
  screenOptions: {
    headerShown: false,
    // From iOS 26, a back swipe can start anywhere, and would take over sliders and swipeable rows.
    fullScreenGestureEnabled: false,
  },
};
