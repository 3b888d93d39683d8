import { getSlotIndex, getSlotStartEpochMs } from './start-slots';

const NOW_EPOCH_MS = Date.parse('2027-01-09T17:41Z');
const SLOT_TIMES = [
  [1, '2027-01-09T17:45Z'],
  [96, '2027-01-10T17:30Z'],
];

it.each(SLOT_TIMES)('starts slot %d at %s', (slotIndex, time) => {
  expect(getSlotStartEpochMs(slotIndex, NOW_EPOCH_MS)).toBe(Date.parse(time));
});

it.each(SLOT_TIMES)('returns slot %d for %s', (slotIndex, time) => {
  expect(getSlotIndex(Date.parse(time), NOW_EPOCH_MS)).toBe(slotIndex);
});

it('returns slot 0 for a start that has passed', () => {
  expect(getSlotIndex(Date.parse('2027-01-09T17:00Z'), NOW_EPOCH_MS)).toBe(0);
});
