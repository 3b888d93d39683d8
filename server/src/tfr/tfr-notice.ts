import type { TfrDocument, TfrFeature, TfrProperties } from '@drone-airspace/contract';

import type { TfrListing } from './tfr-list';
import { createUnknownArea, type AreaProperties, type NoticeProperties } from './xnotam';

export interface TfrDetails {
  /** The listing's revision when these details were read. */
  revision: string | null;
  fetchedAtEpochMs: number;
  properties: NoticeProperties;
  areas: { properties: AreaProperties; geometry: TfrFeature['geometry'] }[];
}

export interface TfrNotice {
  listing: TfrListing;
  /** Null when they have never been read successfully. */
  details: TfrDetails | null;
}

/** The notices of one reading of the FAA's list. */
export interface TfrSet {
  fetchedAt: Date;
  notices: TfrNotice[];
}

function getDetailStatus({ listing, details }: TfrNotice): TfrProperties['detailStatus'] {
  if (details === null) return 'unavailable';
  return details.revision === listing.revision ? 'current' : 'outdated';
}

/** A listed notice without details counts as in force, with no shape and unknown limits. */
function createUnknownDetails(notamId: string): Pick<TfrDetails, 'properties' | 'areas'> {
  const period = { effectiveFrom: null, effectiveTo: null };
  return {
    properties: { notamId, regulation: null, purpose: null, text: null, ...period },
    areas: [{ properties: createUnknownArea(period), geometry: null }],
  };
}

function listNoticeFeatures(notice: TfrNotice): TfrFeature[] {
  const { notamId, category, title } = notice.listing;
  const { properties, areas } = notice.details ?? createUnknownDetails(notamId);
  const detailStatus = getDetailStatus(notice);
  return areas.map((area, index) => ({
    type: 'Feature',
    id: `${notamId.replace('/', '-')}-${index + 1}`,
    geometry: area.geometry,
    properties: { ...properties, category, title, detailStatus, ...area.properties },
  }));
}

export function buildTfrDocument({ fetchedAt, notices }: TfrSet): TfrDocument {
  return {
    type: 'FeatureCollection',
    fetchedAt: fetchedAt.toISOString(),
    features: notices.flatMap(listNoticeFeatures),
  };
}
