import { getErrorMessage } from './error-message';

it('lists the errors of an AggregateError', () => {
  const error = new AggregateError([new Error('refused ::1'), new Error('refused 127.0.0.1')]);

  expect(getErrorMessage(error)).toBe('refused ::1; refused 127.0.0.1');
});
