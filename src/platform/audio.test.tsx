import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { addVolumeListener, getVolume } from 'react-native-volume-manager';

import { createSimulatedClock } from '../../dev/simulator/simulated-clock';
import { describeOnPlatform, flushPromises, setAppState } from '../../test/support/platform';
import { createAlertAudio } from './audio';
import { createAudioSession } from './audio-session';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn().mockResolvedValue(undefined),
  setIsAudioActiveAsync: jest.fn().mockResolvedValue(undefined),
}));
jest.mock('react-native-volume-manager', () => ({
  addVolumeListener: jest.fn(),
  getVolume: jest.fn(),
}));

let clock;
let audio;
let players;
let isCallActive;

function createFakePlayer() {
  const player = {
    playing: false,
    isReleased: false,
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    play() {
      if (isCallActive) throw new Error('Session activation failed');
      player.playing = true;
    },
    pause: () => (player.playing = false),
    replace: jest.fn(),
    remove: jest.fn(),
    release: () => (player.isReleased = true),
  };
  players.push(player);
  return player;
}

function finishPlayback(player) {
  player.addListener.mock.lastCall[1]({ didJustFinish: true });
}

beforeEach(async () => {
  jest.clearAllMocks();
  createAudioPlayer.mockImplementation(createFakePlayer);
  players = [];
  isCallActive = false;
  clock = createSimulatedClock();
  audio = createAlertAudio(clock, createAudioSession(clock));
  await flushPromises();
});

it('plays in silent mode and in the background', () => {
  expect(setAudioModeAsync.mock.lastCall[0]).toMatchObject({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  });
});

it('starts a tone in the same call stack', () => {
  audio.playTone('pulse', 'caution');

  expect(players).toMatchObject([{ playing: true, loop: false }]);
});

it.each([
  ['caution', 499, 1],
  ['caution', 500, 2],
  ['sourceLost', 0, 2],
])('for a %s tone %i ms after a caution tone, plays %i in total', (tone, delayMs, playerCount) => {
  audio.playTone('pulse', 'caution');
  clock.advanceTime(delayMs);

  audio.playTone('pulse', tone);

  expect(players).toHaveLength(playerCount);
});

it('releases the player of a finished tone', () => {
  audio.playTone('pulse', 'caution');

  finishPlayback(players[0]);

  expect(players[0].isReleased).toBe(true);
});

it('drops a tone that a phone call has blocked for 5 s', () => {
  isCallActive = true;
  audio.playTone('pulse', 'caution');

  clock.advanceTime(5000);

  expect(players).toMatchObject([{ playing: false, isReleased: true }]);
});

describe('warning tone', () => {
  beforeEach(() => audio.startWarningTone('pulse'));

  it('loops natively', () => {
    finishPlayback(players[0]);

    expect(players).toMatchObject([{ playing: true, loop: true }]);
  });

  it('is not started twice', () => {
    audio.startWarningTone('pulse');

    expect(players).toHaveLength(1);
  });

  it('is replaced when the tone set changes', () => {
    audio.startWarningTone('siren');

    expect(players).toMatchObject([{ playing: false }, { playing: true }]);
  });

  it('resumes at full volume after a phone call', () => {
    isCallActive = true;
    Object.assign(players[0], { playing: false, volume: 0.5 });
    clock.advanceTime(60_000);

    isCallActive = false;
    clock.advanceTime(1000);

    expect(players).toMatchObject([{ playing: true, volume: 1 }]);
  });

  it('loads its source again after a playback error', () => {
    players[0].addListener.mock.lastCall[1]({ error: 'AudioTrack init failed' });

    clock.advanceTime(3000);

    expect(players[0].replace).toHaveBeenCalledTimes(1);
  });

  it('stays stopped', () => {
    audio.stopWarningTone();
    clock.advanceTime(5000);

    expect(players).toMatchObject([{ playing: false, isReleased: true }]);
  });

  it('ducks other audio', async () => {
    await flushPromises();

    expect(setAudioModeAsync.mock.lastCall[0].interruptionMode).toBe('duckOthers');
  });

  describeOnPlatform('ios', () => {
    it('stops ducking 1 s after it ends', async () => {
      await flushPromises();
      audio.stopWarningTone();
      clock.advanceTime(1000);
      await flushPromises();

      expect(setAudioModeAsync.mock.lastCall[0].interruptionMode).toBe('mixWithOthers');
    });
  });
});

describe('watchVolume', () => {
  let volumes;

  async function completeVolumeRead(volume) {
    getVolume.mockResolvedValue({ volume });
    clock.advanceTime(1000);
    await flushPromises();
  }

  beforeEach(async () => {
    volumes = [];
    audio.watchVolume((volume) => volumes.push(volume));
    await completeVolumeRead(0.6);
  });

  it('reports the media volume and ignores the ring volume', () => {
    const [emitVolume] = addVolumeListener.mock.lastCall;

    emitVolume({ volume: 0, type: 'ring' });
    emitVolume({ volume: 0.2 });

    expect(volumes).toEqual([0.6, 0.2]);
  });

  it('reads the volume again when the app resumes', async () => {
    setAppState('active');
    await completeVolumeRead(0.1);

    expect(volumes).toEqual([0.6, 0.1]);
  });
});
