import { removeContactDetails } from './contact-details';

it.each([
  'THE AIR BOSS, FIRSTNAME Q. LASTNAME, TEL 650-555-0142, COORDINATES.',
  'CALL (650) 555-0142 FOR ACCESS.',
  'CALL 650.555.0142 FOR ACCESS.',
  'CALL 650-555-\n0142 FOR ACCESS.',
  'LASTNAME, TEL 6505550142.',
  'CTC LASTNAME AT (650)5550142.',
  'CALL 6505550142 FOR ACCESS.',
  'POC: FIRSTNAME LASTNAME.',
  'THE POINT OF CONTACT IS FIRSTNAME LASTNAME.',
  'WRITE TO OPS@EXAMPLE.COM FOR ACCESS.',
  'FIRSTNAME LASTNAME IS IN CHARGE OF THE OPS.',
])('removes the sentence %j', (sentence) => {
  expect(removeContactDetails(`NO UAS FLT. ${sentence} EXC AS AUTH.`)).toBe(
    'NO UAS FLT. [Contact details omitted.] EXC AS AUTH.',
  );
});

it('keeps times, coordinates and frequencies', () => {
  const text = 'WI 3NM OF 372740N1220654W DLY 0600-2359 ON 126.825. 2703011200-2703021200';

  expect(removeContactDetails(text)).toBe(text);
});
