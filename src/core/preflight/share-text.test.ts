import { buildOverheadAirspace, runTestPreflight } from '../../../test/builders/preflight';
import { formatShareText } from './share-text';

it.each([
  'Preflight: Authorization needed',
  'Could not fully check weather.',
  'Position: 37.49000, -122.18000',
  'Height: 200 ft AGL',
  '[AUTHORIZATION] Sample Field Class D: Surface to 2,500 ft MSL',
  'TFRs: Checked just now',
  'Not checked: Other NOTAMs, parks and wildlife areas, and state, local and property rules.',
  'This check grants no authorization to fly.',
])('has the line "%s"', (line) => {
  const result = runTestPreflight({ airspace: [buildOverheadAirspace()], weather: null });

  expect(formatShareText(result).split('\n')).toContain(line);
});
