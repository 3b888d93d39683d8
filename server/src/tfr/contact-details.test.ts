import { removeContactDetails } from './contact-details';

it.each([
  'THE AIR BOSS, FIRSTNAME Q. LASTNAME, TEL 650-555-0142, COORDINATES.',
  'CALL (650) 555-0142 FOR ACCESS.',
  'CALL 650.555.0142 FOR ACCESS.',
  'CALL 650-555-\n0142 FOR ACCESS.',
  'LASTNAME, TEL 6505550142.',
  'CTC LASTNAME AT (650)5550142.',
  'CALL 6505550142 FOR ACCESS.',
  'FIRSTNAME LASTNAME, TEL. 650-555-0142.',
  'FIRSTNAME LASTNAME JR. IS THE POINT OF CONTACT.',
  'LASTNAME, 650-555-0142, MUST APPROVE EACH FLT.',
  'POC: FIRSTNAME LASTNAME.',
  'THE POINT OF CONTACT IS FIRSTNAME LASTNAME.',
  'WRITE TO OPS@EXAMPLE.COM FOR ACCESS.',
  'FIRSTNAME LASTNAME IS IN CHARGE OF THE OPS.',
])('removes the sentence %j', (sentence) => {
  expect(removeContactDetails(`NO UAS FLT. ${sentence} EXC AS AUTH.`, [])).toBe(
    'NO UAS FLT. [Contact details omitted.] EXC AS AUTH.',
  );
});

it.each([
  [
    'OPR MUST SUBMIT REQUESTS TO UAS.DESK@EXAMPLE.COM AT LEAST 2 DAYS AHEAD.',
    'OPR MUST SUBMIT REQUESTS TO [contact omitted] AT LEAST 2 DAYS AHEAD.',
  ],
  [
    'FLT ABV 200FT IS PROHIBITED WO APPROVAL FROM LASTNAME BY PHONE AT (650) 555-0142.',
    'FLT ABV 200FT IS PROHIBITED WO APPROVAL FROM [contact omitted].',
  ],
])('keeps the rule of %j', (sentence, expectedText) => {
  expect(removeContactDetails(sentence, [])).toBe(expectedText);
});

it('removes a known name that has other case and punctuation', () => {
  expect(removeContactDetails('ASK FIRSTNAME Q. LASTNAME.', [' Firstname Q Lastname'])).toBe(
    'ASK [contact omitted].',
  );
});

it('keeps times, coordinates and frequencies', () => {
  const text = 'WI 3NM OF 372740N1220654W DLY 0600-2359 ON 126.825. 2703011200-2703021200';

  expect(removeContactDetails(text, [])).toBe(text);
});
