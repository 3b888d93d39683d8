import { buildAreaRequest } from '../../../test/builders/offline';
import { listOverlayZooms } from './overlay-zooms';

describe('listOverlayZooms', () => {
  it("lists each area's highest zoom once, the most detailed last", () => {
    const areas = [14, 9, 14].map((maxZoom) => buildAreaRequest({ maxZoom }));

    expect(listOverlayZooms(areas, () => true)).toEqual([9, 14]);
  });

  it('puts the highest complete zoom under an incomplete one', () => {
    const area = buildAreaRequest({ bbox: [-122.6, 37.2, -121.8, 37.9], maxZoom: 14 });
    const hasTiles = ({ zoom, row }) => zoom < 12 || (zoom === 12 && row === 396);

    expect(listOverlayZooms([area], hasTiles)).toEqual([11, 12]);
  });

  it('lists nothing for an area without tiles', () => {
    expect(listOverlayZooms([buildAreaRequest()], () => false)).toEqual([]);
  });
});
