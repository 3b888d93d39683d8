import chimeCaution from '../../assets/tones/chime-caution.wav';
import chimeSourceLost from '../../assets/tones/chime-source-lost.wav';
import chimeWarning from '../../assets/tones/chime-warning.wav';
import pulseCaution from '../../assets/tones/pulse-caution.wav';
import pulseSourceLost from '../../assets/tones/pulse-source-lost.wav';
import pulseWarning from '../../assets/tones/pulse-warning.wav';
import sirenCaution from '../../assets/tones/siren-caution.wav';
import sirenSourceLost from '../../assets/tones/siren-source-lost.wav';
import sirenWarning from '../../assets/tones/siren-warning.wav';
import type { ToneSet } from '../core/alerts/alert-settings';

export const TONE_ASSETS: Record<ToneSet, Record<'caution' | 'warning' | 'sourceLost', number>> = {
  pulse: { caution: pulseCaution, warning: pulseWarning, sourceLost: pulseSourceLost },
  chime: { caution: chimeCaution, warning: chimeWarning, sourceLost: chimeSourceLost },
  siren: { caution: sirenCaution, warning: sirenWarning, sourceLost: sirenSourceLost },
};
