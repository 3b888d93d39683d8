import type { FakeNotice } from './xnotam-builder';

function formatTimeFromNow(offsetHours: number): string {
  return `${new Date(Date.now() + offsetHours * 3_600_000).toISOString().slice(0, 13)}:00:00`;
}

/** An active, an upcoming and an expired TFR in the Bay Area, and a permanent one without a shape. */
export function createSampleTfrNotices(): FakeNotice[] {
  const revision = formatTimeFromNow(0);
  const notices: FakeNotice[] = [
    {
      notamId: '7/0001',
      type: 'HAZARDS',
      location: 'Sample fire, Woodside, CA',
      regulation: '91.137(a)(2)',
      purpose: 'To provide a safe environment for firefighting aircraft',
      from: formatTimeFromNow(-6),
      to: formatTimeFromNow(72),
      areas: [{ ceiling: [5000, 'FT', 'ALT'], circle: { center: [-122.3, 37.41], radiusNm: 2 } }],
    },
    {
      notamId: '7/0002',
      type: 'AIR SHOWS/SPORTS',
      location: 'Sample air show, Mountain View, CA',
      regulation: '91.145',
      from: formatTimeFromNow(3),
      to: formatTimeFromNow(7),
      areas: [
        { ceiling: [12_000, 'FT', 'ALT'], circle: { center: [-122.05, 37.42], radiusNm: 3 } },
      ],
    },
    {
      notamId: '7/0003',
      type: 'VIP',
      location: 'Sample visit, Fremont, CA',
      regulation: '91.141',
      from: formatTimeFromNow(-9),
      to: formatTimeFromNow(-2),
      areas: [{ ceiling: [3000, 'FT', 'HEI'], circle: { center: [-122, 37.54], radiusNm: 2 } }],
    },
    {
      notamId: '7/0004',
      regulation: '99.7',
      text: 'SAMPLE NOTICE. UAS FLT IS PROHIBITED NEAR ESCORTED VESSELS. CTC THE DUTY OFFICER, TEL 650-555-0142.',
      areas: [{}],
    },
  ];
  return notices.map((notice) => ({ ...notice, revision }));
}
