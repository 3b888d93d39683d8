import { readFileSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';

import { TONE_SETS } from '../src/core/alerts/alert-settings';

it.each(TONE_SETS)('the %s warning lasts exactly the 2 s of its loop', (toneSet) => {
  const waveFile = new WaveFile(
    readFileSync(path.join(__dirname, `../assets/tones/${toneSet}-warning.wav`)),
  );

  expect(waveFile.getSamples().length / waveFile.fmt.sampleRate).toBe(2);
});
