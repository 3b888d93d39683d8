import { createNativeModules } from './native-modules';
import { createSyncStub } from './stub';
import { createUiManager } from './ui-manager';

interface HostListeners {
  onSocketBind: () => void;
  onViewCreate: (viewName: string) => void;
  /** Receives uncaught exceptions, and the messages of `console.error`. */
  onError: (error: Error) => void;
}

class EventEmitter {
  addListener(): object {
    return createSyncStub();
  }
}

/** Returns the globals that React Native, Expo and Reanimated install before the bundle runs. */
export function createHostGlobals({ onSocketBind, onViewCreate, onError }: HostListeners): object {
  const modules = createNativeModules(onSocketBind);
  const returnEmptyObject = () => ({});

  return {
    HermesInternal: createSyncStub({ hasPromise: () => true }),
    TextEncoder,
    queueMicrotask,
    nativePerformanceNow: () => performance.now(),
    nativeLoggingHook: createSyncStub(),
    nativeModuleProxy: modules,
    nativeFabricUIManager: createUiManager(onViewCreate),
    __nativeComponentRegistry__hasComponent: () => true,

    // No timer fires, so a launch that waits for one fails.
    setTimeout: createSyncStub(),
    clearTimeout: createSyncStub(),
    setInterval: createSyncStub(),
    clearInterval: createSyncStub(),
    requestAnimationFrame: createSyncStub(),
    cancelAnimationFrame: createSyncStub(),

    RN$Bridgeless: true,
    RN$registerCallableModule: createSyncStub(),
    RN$LegacyInterop_UIManager_getConstants: returnEmptyObject,
    RN$LegacyInterop_UIManager_getConstantsForViewManager: returnEmptyObject,
    RN$handleException(error: Error) {
      onError(error);
      return true;
    },

    expo: createSyncStub({
      modules,
      EventEmitter,
      NativeModule: EventEmitter,
      SharedObject: EventEmitter,
      SharedRef: EventEmitter,
    }),
    __workletsModuleProxy: new Proxy({}, { get: () => returnEmptyObject }),
    __reanimatedModuleProxy: createSyncStub(),
  };
}
