import { buildSighting } from '../../../dev/fakes/history/history-builders';
import { createVisualObservation } from './sighting';
import { applyFormValues, createSightingFormSchema, toFormValues } from './sighting-form';

const NOW_EPOCH_MS = new Date(2027, 0, 9, 22).getTime();
const VISUAL_SIGHTING = buildSighting({
  description: 'White quadcopter',
  observation: { ...createVisualObservation(NOW_EPOCH_MS), position: { lat: 37.5, lon: -122.2 } },
});

function submitForm(input, sighting = VISUAL_SIGHTING) {
  const schema = createSightingFormSchema(
    sighting,
    { length: 'ft', speed: 'kt' },
    () => NOW_EPOCH_MS,
  );
  return applyFormValues(sighting, schema.validateSync({ ...toFormValues(sighting), ...input }));
}

it.each([
  ['9:41 PM', 21, 41],
  [' 9.41 p.m. ', 21, 41],
  ['21:41', 21, 41],
  ['0941', 9, 41],
  ['941', 9, 41],
  ['12am', 0, 0],
  ['12:30pm', 12, 30],
])('reads the time %j', (time, hour, minute) => {
  expect(submitForm({ time }).observation.observedAtEpochMs).toBe(
    new Date(2027, 0, 9, hour, minute).getTime(),
  );
});

it.each(['1/8/2027', '01/08/27', '2027-01-08', ' 1-8-2027 '])('reads the date %j', (date) => {
  expect(submitForm({ date }).observation.observedAtEpochMs).toBe(
    new Date(2027, 0, 8, 22).getTime(),
  );
});

it.each([
  ['1,200', 1200],
  ['', null],
])('reads the height %j', (heightFt, expectedFt) => {
  expect(submitForm({ heightFt }).observation.heightsFt.ground).toBe(expectedFt);
});

it.each([
  [{ time: '25:00' }, 'Enter a time such as 2:30 PM.'],
  [{ time: '13:00 PM' }, 'Enter a time such as 2:30 PM.'],
  [{ time: '11 PM' }, 'This time is in the future.'],
  [{ date: '2/30/2026' }, 'Enter the date as month/day/year.'],
  [{ description: '  ' }, 'Describe the drone.'],
  [{ position: null }, 'Choose where you saw it.'],
  [{ note: 'x'.repeat(2001) }, 'Notes can have up to 2,000 characters.'],
])('rejects invalid input %#', (input, expectedMessage) => {
  expect(() => submitForm(input)).toThrow(expectedMessage);
});

it('never changes what a drone broadcast', () => {
  const sighting = buildSighting();

  expect(submitForm({ time: '1:00', position: null }, sighting).observation).toEqual(
    sighting.observation,
  );
});

it('discards the stored surroundings when the position changes', () => {
  const surroundings = { coverage: 'current', airspaceNames: ['Class D'], nearestAirport: null };

  const sighting = submitForm(
    { position: { lat: 38, lon: -122 } },
    { ...VISUAL_SIGHTING, surroundings },
  );

  expect(sighting.surroundings).toBeNull();
});
