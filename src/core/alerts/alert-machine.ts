import { assign, initialTransition, setup, transition, type SnapshotFrom } from 'xstate';

import type { AlertLevel } from '../traffic/target';

const HYSTERESIS_MS = 15_000;

/** The times before which a return to each level is silent. */
interface Deadlines {
  cautionSilentUntilMs: number;
  warningSilentUntilMs: number;
}

interface LevelEvent {
  type: AlertLevel | 'resume';
  nowMs: number;
  /** False when the target was muted, so that leaving the warning level stops no tone. */
  wasToneActive: boolean;
}

/** Decides what one target sounds. It has no `after`, since Android pauses timers in the background. */
const alertMachine = setup({
  types: { context: {} as Deadlines, events: {} as LevelEvent },
  guards: {
    isCautionSilent: ({ context, event }) => event.nowMs < context.cautionSilentUntilMs,
    isWarningSilent: ({ context, event }) => event.nowMs < context.warningSilentUntilMs,
  },
  actions: {
    startCautionHysteresis: assign({
      cautionSilentUntilMs: ({ event }) => event.nowMs + HYSTERESIS_MS,
    }),
    startWarningHysteresis: assign({
      warningSilentUntilMs: ({ event }) => event.nowMs + (event.wasToneActive ? HYSTERESIS_MS : 0),
    }),
  },
}).createMachine({
  id: 'targetAlert',
  context: { cautionSilentUntilMs: -Infinity, warningSilentUntilMs: -Infinity },
  initial: 'none',
  on: {
    none: { target: '.none', actions: 'startCautionHysteresis' },
    caution: '.cautionSilent',
    warning: [
      { guard: 'isWarningSilent', target: '.warningSilent' },
      { target: '.warningSounding' },
    ],
  },
  states: {
    none: {
      on: {
        caution: [
          { guard: 'isCautionSilent', target: 'cautionSilent' },
          { target: 'cautionSounded' },
        ],
      },
    },
    cautionSounded: {},
    cautionSilent: {},
    warningSounding: { exit: 'startWarningHysteresis' },
    warningSilent: { on: { resume: 'warningSounding' } },
  },
});

export interface AlertState {
  level: AlertLevel;
  snapshot: SnapshotFrom<typeof alertMachine>;
}

export const INITIAL_ALERT_STATE: AlertState = {
  level: 'none',
  snapshot: initialTransition(alertMachine)[0],
};

/** Sends the machine an event only for a change, and otherwise returns `state` itself. */
export function advanceAlertState(
  state: AlertState,
  level: AlertLevel,
  isWithinHalfWarningRange: boolean,
  nowMs: number,
  wasToneActive = true,
): AlertState {
  let { snapshot } = state;
  if (level !== state.level) {
    [snapshot] = transition(alertMachine, snapshot, { type: level, nowMs, wasToneActive });
  }
  if (
    snapshot.value === 'warningSilent' &&
    (isWithinHalfWarningRange || nowMs >= snapshot.context.warningSilentUntilMs)
  ) {
    [snapshot] = transition(alertMachine, snapshot, { type: 'resume', nowMs, wasToneActive });
  }
  return snapshot === state.snapshot ? state : { level, snapshot };
}
