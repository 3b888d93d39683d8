import { EMITTER_CATEGORIES } from '../../dev/simulator/encoders';
import { encodeAircraft, startHarness } from './traffic-harness';

const NORTH_CAUTION = { address: 'A00001', distanceNm: 2 };
const EAST_CAUTION = { address: 'A00002', distanceNm: 2.9, bearingDeg: 90 };
const WEST_WARNING = { address: 'A00003', distanceNm: 0.5, bearingDeg: 270 };

function getSpokenDirections(harness) {
  return harness.speech.spokenTexts.map((text) => text.split(', ')[1]);
}

function startWhileSpeaking(fields) {
  const harness = startHarness();
  harness.speech.deferCompletion();
  harness.sendAircraft(fields);
  return harness;
}

describe('callouts', () => {
  it('give a compass direction on the ground', () => {
    const harness = startHarness();

    harness.sendAircraft({
      emitterCategory: EMITTER_CATEGORIES.rotorcraft,
      distanceNm: 0.95,
      bearingDeg: 45,
      verticalRateFpm: -640,
    });

    expect(harness.speech.spokenTexts).toEqual([
      'Helicopter, northeast, one mile, 300 feet above, descending.',
    ]);
  });

  it('give a clock position in flight', () => {
    const harness = startHarness({ fix: { speedKt: 100, trackDeg: 60 } });

    harness.sendAircraft(NORTH_CAUTION);

    expect(getSpokenDirections(harness)).toEqual(["ten o'clock"]);
  });

  it("use the user's units, and say when the altitude is approximate", () => {
    const harness = startHarness({
      settings: { units: { length: 'm', speed: 'kmh' } },
      pressureHpa: null,
    });

    harness.sendAircraft({ distanceNm: 2, pressureAltFt: -500 });

    expect(harness.speech.spokenTexts).toEqual([
      'Aircraft, north, four kilometers, about 150 meters below.',
    ]);
  });

  it('are not spoken while their switch is off', () => {
    const harness = startHarness({ alerts: { calloutsEnabled: false } });

    harness.sendAircraft(WEST_WARNING);

    expect(harness.speech.spokenTexts).toEqual([]);
  });

  it('start with the highest threat, then the nearest', () => {
    const harness = startHarness();

    harness.sendFrames(...[EAST_CAUTION, NORTH_CAUTION, WEST_WARNING].map(encodeAircraft));

    expect(getSpokenDirections(harness)).toEqual(['west', 'north', 'east']);
  });

  it('interrupt a caution for a warning', () => {
    const harness = startWhileSpeaking(NORTH_CAUTION);

    harness.sendAircraft(WEST_WARNING);

    expect(getSpokenDirections(harness)).toEqual(['north', 'west']);
  });

  it('do not interrupt a warning for a caution', () => {
    const harness = startWhileSpeaking(WEST_WARNING);

    harness.sendAircraft(NORTH_CAUTION);

    expect(getSpokenDirections(harness)).toEqual(['west']);
  });

  it('describe a target as it is when its turn comes', () => {
    const harness = startWhileSpeaking(WEST_WARNING);
    harness.sendAircraft(NORTH_CAUTION);
    harness.sendAircraft({ ...NORTH_CAUTION, bearingDeg: 45 });

    harness.speech.finishSpeaking();

    expect(getSpokenDirections(harness)).toEqual(['west', 'northeast']);
  });

  it('are dropped when the target has left the level', () => {
    const harness = startWhileSpeaking(WEST_WARNING);
    harness.sendAircraft(NORTH_CAUTION);
    harness.sendAircraft({ ...NORTH_CAUTION, distanceNm: 4 });

    harness.speech.finishSpeaking();

    expect(getSpokenDirections(harness)).toEqual(['west']);
  });

  it('are dropped after waiting more than 8 s', () => {
    const harness = startWhileSpeaking(WEST_WARNING);
    harness.sendAircraft(NORTH_CAUTION);
    harness.advanceSeconds(9);

    harness.speech.finishSpeaking();

    expect(getSpokenDirections(harness)).toEqual(['west']);
  });

  it('continue when the speech engine never reports an end', () => {
    const harness = startWhileSpeaking(WEST_WARNING);
    harness.advanceSeconds(10);

    harness.sendAircraft(NORTH_CAUTION);

    expect(getSpokenDirections(harness)).toEqual(['west', 'north']);
  });

  it('stop when their target is muted', () => {
    const harness = startWhileSpeaking(WEST_WARNING);

    harness.monitor.setTargetMuted('icao-A00003', true);

    expect(harness.speech.isSpeaking()).toBe(false);
  });

  it('announce once that a warning target has gone stale', () => {
    const harness = startHarness();
    harness.sendAircraft(WEST_WARNING);

    harness.advanceSeconds(40);

    expect(harness.speech.spokenTexts.slice(1)).toEqual([
      'Aircraft, signal lost, last seen west, half a mile, 300 feet above.',
    ]);
  });
});

describe('notifications', () => {
  it('report an alert in the background, also with callouts off', () => {
    const harness = startHarness({ alerts: { calloutsEnabled: false } });
    harness.device.setState({ isForeground: false });

    harness.sendAircraft(WEST_WARNING);

    expect(harness.notifications.postedNotifications).toEqual([
      { title: 'Traffic warning', body: 'Aircraft, west, half a mile, 300 feet above.' },
    ]);
  });

  it('are not posted in the foreground', () => {
    const harness = startHarness();

    harness.sendAircraft(WEST_WARNING);

    expect(harness.notifications.postedNotifications).toEqual([]);
  });
});
