import { createStore } from 'zustand/vanilla';

import type { Coordinate } from '../../core/geo/coordinate';
import type { Rect } from '../../core/geo/screen-geometry';

export interface LiveMapState {
  /** The target whose sheet is open. */
  selectedKey: string | null;
  /** The position whose airspace sheet is open. The camera keeps it in view before anything else. */
  focusPosition: Coordinate | null;
  /** The camera frames the selection, else follows a target, else follows the alert center. */
  isFramingSelection: boolean;
  followedKey: string | null;
  isFollowingCenter: boolean;
  /** Null while the zoom is automatic. */
  userZoom: number | null;
  /** The part of the map that no banner, card or sheet covers; null before the first layout. */
  freeArea: Rect | null;
  /** The corner of `freeArea` that the map controls cover. */
  controlsArea: Rect | null;
  hiddenTargetCount: number;
  /** True while the banner stack has a notice or a prompt other than a chip. */
  hasNoticeCards: boolean;
}

export function isCameraCentered(state: LiveMapState): boolean {
  const { isFollowingCenter, isFramingSelection, followedKey, focusPosition } = state;
  return isFollowingCenter && !isFramingSelection && followedKey === null && focusPosition === null;
}

export type LiveMapStore = ReturnType<typeof createLiveMapStore>;

export function createLiveMapStore() {
  const state = createStore<LiveMapState>(() => ({
    selectedKey: null,
    focusPosition: null,
    isFramingSelection: false,
    followedKey: null,
    isFollowingCenter: true,
    userZoom: null,
    freeArea: null,
    controlsArea: null,
    hiddenTargetCount: 0,
    hasNoticeCards: false,
  }));

  function releaseCamera(): void {
    state.setState({
      focusPosition: null,
      isFramingSelection: false,
      followedKey: null,
      isFollowingCenter: false,
    });
  }

  return {
    state,
    selectTarget: (selectedKey: string | null) => {
      const isFramingSelection =
        selectedKey !== null && selectedKey !== state.getState().followedKey;
      state.setState({ selectedKey, isFramingSelection });
    },
    followTarget: (followedKey: string) =>
      state.setState({ followedKey, isFramingSelection: false }),
    unfollowTarget: () => {
      const isFramingSelection = state.getState().selectedKey !== null;
      state.setState({ followedKey: null, isFramingSelection, isFollowingCenter: true });
    },
    resumeFollowing: () => state.setState({ isFollowingCenter: true }),
    recenterCamera: () =>
      state.setState({
        focusPosition: null,
        isFramingSelection: false,
        followedKey: null,
        isFollowingCenter: true,
        userZoom: null,
      }),
    handleUserPan: releaseCamera,
    handleUserZoom: (userZoom: number) => {
      const { isFramingSelection, focusPosition, followedKey } = state.getState();
      if (isFramingSelection || focusPosition !== null) releaseCamera();
      else if (followedKey === null) state.setState({ userZoom });
    },
  };
}
