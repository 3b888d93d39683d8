import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';

import { TONE_SETS, type ToneSet } from '../src/core/alerts/alert-settings';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/tones');
const SAMPLE_RATE_HZ = 24_000;
const PEAK_SAMPLE_VALUE = 0.95 * 0x7fff;
const WARNING_PERIOD_S = 2;
/** Length of the fade at each end of a note, which prevents a click. */
const FADE_S = 0.008;

interface Note {
  startS: number;
  durationS: number;
  startHz: number;
  endHz: number;
}

interface ToneSetDefinition {
  /** Amplitude of the fundamental, then of each harmonic. */
  harmonicAmplitudes: number[];
  decayPerS: number;
  caution: Note[];
  warning: Note[];
  sourceLost: Note[];
}

/** Builds one note per frequency. Each note sweeps to its frequency times `sweepRatio`. */
function buildNotes(
  frequenciesHz: number[],
  timing: { intervalS: number; durationS: number; sweepRatio?: number },
): Note[] {
  return frequenciesHz.map((frequencyHz, index) => ({
    startS: index * timing.intervalS,
    durationS: timing.durationS,
    startHz: frequencyHz,
    endHz: frequencyHz * (timing.sweepRatio ?? 1),
  }));
}

/**
 * In every set a caution rises, a warning is fast and high, and a lost source falls. The energy is
 * between 0.7 and 5 kHz, where a phone speaker is loudest and wind noise is weak. A warning fills
 * less than half of its period, so that a callout stays intelligible.
 */
const TONE_SET_DEFINITIONS: Record<ToneSet, ToneSetDefinition> = {
  pulse: {
    harmonicAmplitudes: [1, 0.25, 0.33, 0, 0.12],
    decayPerS: 0,
    caution: buildNotes([988, 1319], { intervalS: 0.2, durationS: 0.16 }),
    warning: buildNotes([1760, 1760, 1760, 1760, 1760], { intervalS: 0.14, durationS: 0.095 }),
    sourceLost: buildNotes([1175, 932, 740], { intervalS: 0.26, durationS: 0.22 }),
  },
  chime: {
    harmonicAmplitudes: [1, 0.55, 0.2, 0.15],
    decayPerS: 5,
    caution: buildNotes([1319, 1976], { intervalS: 0.18, durationS: 0.7 }),
    warning: buildNotes([2349, 1661, 2349, 1661, 2349], { intervalS: 0.11, durationS: 0.5 }),
    sourceLost: buildNotes([1568, 1245, 784], { intervalS: 0.24, durationS: 0.7 }),
  },
  siren: {
    harmonicAmplitudes: [1, 0.5, 0.33, 0.2],
    decayPerS: 0,
    caution: buildNotes([800], { intervalS: 0, durationS: 0.5, sweepRatio: 1.8 }),
    warning: buildNotes([1100, 1100, 1100], { intervalS: 0.27, durationS: 0.25, sweepRatio: 2.2 }),
    sourceLost: buildNotes([1500], { intervalS: 0, durationS: 0.85, sweepRatio: 0.47 }),
  },
};

function computeNoteSample(definition: ToneSetDefinition, note: Note, timeS: number): number {
  const elapsedS = timeS - note.startS;
  if (elapsedS < 0 || elapsedS >= note.durationS) return 0;

  const chirpRateHzPerS = (note.endHz - note.startHz) / note.durationS;
  const phaseRad = 2 * Math.PI * (note.startHz * elapsedS + (chirpRateHzPerS * elapsedS ** 2) / 2);
  const fadeGain = Math.min(1, elapsedS / FADE_S, (note.durationS - elapsedS) / FADE_S);
  const waveform = definition.harmonicAmplitudes.reduce(
    (sum, amplitude, index) => sum + amplitude * Math.sin((index + 1) * phaseRad),
    0,
  );
  return waveform * fadeGain * Math.exp(-definition.decayPerS * elapsedS);
}

function writeTone(
  fileName: string,
  definition: ToneSetDefinition,
  notes: Note[],
  durationS = Math.max(...notes.map((note) => note.startS + note.durationS)),
): void {
  const samples = Array.from({ length: Math.round(durationS * SAMPLE_RATE_HZ) }, (_, index) =>
    notes.reduce(
      (sum, note) => sum + computeNoteSample(definition, note, index / SAMPLE_RATE_HZ),
      0,
    ),
  );
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  const pcmSamples = samples.map((sample) => Math.round((sample / peak) * PEAK_SAMPLE_VALUE));

  const waveFile = new WaveFile();
  waveFile.fromScratch(1, SAMPLE_RATE_HZ, '16', pcmSamples);
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), waveFile.toBuffer());
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const toneSet of TONE_SETS) {
  const definition = TONE_SET_DEFINITIONS[toneSet];
  writeTone(`${toneSet}-caution.wav`, definition, definition.caution);
  writeTone(`${toneSet}-warning.wav`, definition, definition.warning, WARNING_PERIOD_S);
  writeTone(`${toneSet}-source-lost.wav`, definition, definition.sourceLost);
}
