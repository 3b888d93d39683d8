import { buildNwsAlert } from '../../../dev/server/feeds/weather-replies';
import { parseNwsAlerts } from './nws-alerts';

function parseAlerts(...overridesList) {
  return parseNwsAlerts({ features: overridesList.map(buildNwsAlert) });
}

it.each([
  ['the end of the hazard', '2027-03-02T06:00:00-08:00', '2027-03-02T14:00:00.000Z'],
  ['the end of the message when the hazard has none', null, '2027-03-01T20:00:00.000Z'],
])('expires an alert at %s', (_name, ends, expected) => {
  const [alert] = parseAlerts({ expires: '2027-03-01T12:00:00-08:00', ends });

  expect(alert.expires).toBe(expected);
});

it.each([{ status: 'Test' }, { messageType: 'Cancel' }])('omits a message with %j', (overrides) => {
  expect(parseAlerts(overrides)).toEqual([]);
});

it('omits a message that an update replaces', () => {
  const alerts = parseAlerts(
    { id: 'first' },
    { id: 'next', references: [{ identifier: 'first' }] },
  );

  expect(alerts.map(({ id }) => id)).toEqual(['next']);
});

it('joins wrapped lines and keeps paragraphs', () => {
  const [alert] = parseAlerts({ description: '* WHAT...Strong\nwinds.\n\n* WHEN...Today.' });

  expect(alert.description).toBe('* WHAT...Strong winds.\n\n* WHEN...Today.');
});
