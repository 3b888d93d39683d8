import { Asset } from 'expo-asset';

import { TONE_ASSETS } from '../../../src/platform/tone-assets';
import type { AlertAudio } from '../../../src/services/outputs';
import { createStateEmitter } from '../../simulator/inputs/emitter';

function createPlayer(id: string): HTMLAudioElement {
  const player = document.createElement('audio');
  player.id = id;
  return document.body.appendChild(player);
}

function playAsset(player: HTMLAudioElement, assetId: number): void {
  player.src = Asset.fromModule(assetId).uri;
  player.play().catch((error: unknown) => {
    // Browsers refuse audio before the first click, and abort a tone that another one replaces.
    const isExpected =
      error instanceof DOMException && ['NotAllowedError', 'AbortError'].includes(error.name);
    if (!isExpected) throw error;
  });
}

export function createAudio(): AlertAudio {
  const tonePlayer = createPlayer('single-tone');
  const warningPlayer = createPlayer('warning-tone');
  warningPlayer.loop = true;
  let warningAssetId: number | null = null;

  function resumeWarningTone(): void {
    if (warningAssetId !== null && warningPlayer.paused) playAsset(warningPlayer, warningAssetId);
  }
  window.addEventListener('click', resumeWarningTone, { capture: true });

  return {
    playTone: (toneSet, tone) => playAsset(tonePlayer, TONE_ASSETS[toneSet][tone]),
    startWarningTone(toneSet) {
      warningAssetId = TONE_ASSETS[toneSet].warning;
      playAsset(warningPlayer, warningAssetId);
    },
    stopWarningTone() {
      warningAssetId = null;
      warningPlayer.pause();
    },
    // A page cannot read the system volume.
    watchVolume: createStateEmitter(1).subscribe,
  };
}
