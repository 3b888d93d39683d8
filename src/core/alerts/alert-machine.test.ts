import { advanceAlertState, INITIAL_ALERT_STATE } from './alert-machine';

describe('advanceAlertState', () => {
  it.each(['none', 'caution', 'warning'] as const)(
    'makes no transition while the level stays at %s',
    (level) => {
      const state = advanceAlertState(INITIAL_ALERT_STATE, level, false, 0);

      expect(advanceAlertState(state, level, false, 60_000)).toBe(state);
    },
  );

  it('enters caution silently within 15 s of leaving warning for none', () => {
    const warningState = advanceAlertState(INITIAL_ALERT_STATE, 'warning', false, 0);
    const noneState = advanceAlertState(warningState, 'none', false, 1000);

    expect(advanceAlertState(noneState, 'caution', false, 15_999).snapshot.value).toBe(
      'cautionSilent',
    );
  });
});
