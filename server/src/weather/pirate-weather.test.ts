import { buildNowcastReply } from '../../../dev/server/feeds/weather-replies';
import { parseNowcast } from './pirate-weather';

function parseMinute(minute, units = 'si') {
  const reply = buildNowcastReply({
    minutely: { data: [{ time: 60, ...minute }] },
    flags: { units },
  });
  return parseNowcast(reply).precip.intervals[0];
}

it('reads -999 as unknown', () => {
  expect(
    parseMinute({ precipIntensity: -999, precipProbability: -999, precipType: -999 }),
  ).toMatchObject({ intensityMmH: null, chance: null, type: null });
});

it('converts inches per hour when the reply is in US units', () => {
  expect(parseMinute({ precipIntensity: 0.1 }, 'us').intensityMmH).toBe(2.54);
});

it('merges alerts with the same title, time and regions', () => {
  const alert = { title: 'Gale warning', time: 600, expires: -999, regions: ['Coast'] };

  const { alerts } = parseNowcast(buildNowcastReply({ alerts: [alert, alert] }));

  expect(alerts).toMatchObject([{ title: 'Gale warning', expires: null, area: 'Coast' }]);
});
