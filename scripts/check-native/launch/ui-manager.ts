import { WINDOW } from './native-modules';
import { createSyncStub } from './stub';

type EventHandler = (instanceHandle: unknown, eventName: string, payload: object) => void;

const FRAME = { x: 0, y: 0, width: WINDOW.width, height: WINDOW.height };
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Replaces Fabric's native side. It lays nothing out, and reports the window as each view's frame. */
export function createUiManager(onViewCreate: (viewName: string) => void): object {
  let eventHandler: EventHandler = () => undefined;

  return createSyncStub({
    registerEventHandler(handler: EventHandler) {
      eventHandler = handler;
    },
    createNode(
      _tag: number,
      viewName: string,
      _rootTag: number,
      props: { onLayout?: boolean } | null,
      instanceHandle: unknown,
    ) {
      onViewCreate(viewName);
      if (props?.onLayout)
        setImmediate(eventHandler, instanceHandle, 'topLayout', { layout: FRAME });
      if (viewName === 'RNCSafeAreaProvider') {
        setImmediate(eventHandler, instanceHandle, 'topInsetsChange', {
          frame: FRAME,
          insets: INSETS,
        });
      }
      return {};
    },
  });
}
