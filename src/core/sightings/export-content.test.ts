import { buildIdentity, buildTrack } from '../../../dev/fakes/history/history-builders';
import { createTrackContent, getExportName } from './export-content';

it('keeps the path separators of a broadcast ID out of the file name', () => {
  const identity = buildIdentity({ uasId: '../<b>' });

  const name = getExportName(identity, new Date(2027, 0, 9, 8, 52).getTime());

  expect(name).toBe('drone-b-2027-01-09-0852');
});

it('dates a track without positions at its closest approach', () => {
  const closestApproach = { separation: { distanceNm: 0.5 }, elapsedMs: 30_000 };
  const track = buildTrack({ startedAtEpochMs: 1000, closestApproach }, []);

  expect(createTrackContent(track, []).observation.observedAtEpochMs).toBe(31_000);
});
