import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { THEME_NAMES } from '../../src/core/settings/settings';
import { DEVICE_NAMES } from '../browser/devices';

/** `large-text` is the phone at 200% text size. */
const VARIANT_NAMES = [...DEVICE_NAMES, 'large-text'] as const;
export type VariantName = (typeof VARIANT_NAMES)[number];

function parseList<Name extends string>(option: string, text: string, names: readonly Name[]) {
  if (text === 'all') return names;
  return text.split(',').map((item) => {
    const name = names.find((candidate) => candidate === item.trim());
    if (name === undefined) {
      throw new Error(
        `--${option} must be all or a list of ${names.join(', ')}; received "${item}"`,
      );
    }
    return name;
  });
}

function parsePositiveInteger(option: string, text: string): number {
  const value = Number(text);
  if (!Number.isInteger(value) || value < 1) {
    throw new Error(`--${option} must be a positive integer; received "${text}"`);
  }
  return value;
}

export function parseOptions(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      theme: { type: 'string', default: 'all' },
      device: { type: 'string', default: 'all' },
      jobs: { type: 'string', default: String(availableParallelism()) },
      'pixel-ratio': { type: 'string', default: '2' },
      url: { type: 'string' },
      axe: { type: 'boolean', default: false },
    },
  });
  return {
    namePattern: new RegExp(positionals.join('|')),
    themeNames: parseList('theme', values.theme, THEME_NAMES),
    variantNames: parseList('device', values.device, VARIANT_NAMES),
    jobCount: parsePositiveInteger('jobs', values.jobs),
    pixelRatio: parsePositiveInteger('pixel-ratio', values['pixel-ratio']),
    previewUrl: values.url,
    isAxeEnabled: values.axe,
  };
}
