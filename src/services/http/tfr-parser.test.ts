import { buildCircle, buildTfr } from '../../../dev/fakes/airspace/feature-builders';
import { DEFAULT_CENTER } from '../../../dev/simulator/encoders';
import { createSimulatedClock } from '../../../dev/simulator/simulated-clock';
import { parseTfrDocument } from './tfr-parser';

const TFR = buildTfr(buildCircle(DEFAULT_CENTER, 1));
const DOCUMENT = { type: 'FeatureCollection', fetchedAt: '2027-01-09T12:00:00Z', features: [TFR] };

describe('parseTfrDocument', () => {
  it('resolves to a valid document', async () => {
    expect(await parseTfrDocument(DOCUMENT, createSimulatedClock())).toEqual(DOCUMENT);
  });

  it('rejects an invalid feature after a valid one', async () => {
    const json = { ...DOCUMENT, features: [TFR, { ...TFR, geometry: 'circle' }] };

    await expect(parseTfrDocument(json, createSimulatedClock())).rejects.toThrow(/geometry/);
  });

  it('rejects an empty document without a fetch time', async () => {
    const json = { type: 'FeatureCollection', features: [] };

    await expect(parseTfrDocument(json, createSimulatedClock())).rejects.toThrow(/fetchedAt/);
  });
});
