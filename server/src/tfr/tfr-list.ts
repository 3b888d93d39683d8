import type { TfrCategory } from '@drone-airspace/contract';
import { array, object, string } from 'yup';

export interface TfrListing {
  notamId: string;
  category: TfrCategory;
  title: string;
  /** Changes when the FAA edits the notice. The export list has none. */
  revision: string | null;
}

const CATEGORIES = new Map<unknown, TfrCategory>([
  ['SECURITY', 'security'],
  ['VIP', 'vip'],
  ['HAZARDS', 'hazard'],
  ['AIR SHOWS/SPORTS', 'event'],
  ['UAS PUBLIC GATHERING', 'publicGathering'],
  ['SPACE OPERATIONS', 'spaceOperations'],
]);

/** A description is the location, then the dates: "Perry, GA, Friday, October 9, 2026 UTC". */
const DESCRIPTION_DATES = /(?:^|, )(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day, .*$/s;

const listSchema = array(
  object({
    notam_id: string().required(),
    type: string().nullable(),
    description: string().nullable(),
    mod_abs_time: string().nullable(),
  }),
)
  .label('The TFR list')
  .typeError('The TFR list must be a JSON array')
  .required()
  .min(1, 'The TFR list is empty, although the nationwide notices are always listed');

/** Parses the reply of `getTfrList` or `exportTfrList`. */
export function parseTfrList(body: unknown): TfrListing[] {
  const listings = listSchema.validateSync(body).map((entry): TfrListing => {
    const location = (entry.description ?? '').replace(DESCRIPTION_DATES, '').replace(/,+/g, ',');
    return {
      notamId: entry.notam_id,
      category: CATEGORIES.get(entry.type) ?? 'other',
      title: location.trim() || `NOTAM ${entry.notam_id}`,
      revision: entry.mod_abs_time ?? null,
    };
  });
  return [...new Map(listings.map((listing) => [listing.notamId, listing])).values()];
}
