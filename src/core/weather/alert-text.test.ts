import { splitAlertText } from './alert-text';

it('separates the label of an alert paragraph from its text', () => {
  expect(splitAlertText('* WHAT...Strong winds.\n\n* Until 5 PM...or later.')).toEqual([
    { label: 'WHAT', text: 'Strong winds.' },
    { label: null, text: 'Until 5 PM...or later.' },
  ]);
});
