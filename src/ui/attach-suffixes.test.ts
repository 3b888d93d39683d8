import { attachSuffixes } from './attach-suffixes';

it.each([
  ['4,000 to 10,000 ft MSL', '4,000 to 10,000\u00a0ft\u00a0MSL'],
  ['Sunset at 5:08 PM', 'Sunset at 5:08\u00a0PM'],
  ['Palo Alto Class D', 'Palo Alto Class\u00a0D'],
])('attaches the suffixes of "%s"', (text, expected) => {
  expect(attachSuffixes(text)).toBe(expected);
});

it('leaves a word that only starts like a unit', () => {
  expect(attachSuffixes('2 more sightings')).toBe('2 more sightings');
});
