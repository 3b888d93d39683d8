import { boolean, lazy, number, object, string, type ISchema } from 'yup';

const MEASURED_REFERENCES = ['agl', 'msl', 'flightLevel'] as const;
const NAMED_REFERENCES = ['surface', 'unlimited', 'overlyingAirspace'] as const;

/** The floor or the ceiling of an airspace volume. Each of the two has its own reference. */
export type AltitudeLimit =
  | { reference: (typeof NAMED_REFERENCES)[number] }
  | {
      reference: (typeof MEASURED_REFERENCES)[number];
      /** Feet for every reference: FL180 is 18,000. */
      valueFt: number;
      /** True for "up to but not including" and "above but not including". */
      isExclusive?: boolean;
    }
  | {
      reference: 'unknown';
      /** Present when the source gives a number without its reference. */
      valueFt?: number;
    };

const measuredReferenceSchema = object({
  reference: string().oneOf(MEASURED_REFERENCES).required(),
});
const measuredLimitSchema = measuredReferenceSchema
  .shape({ valueFt: number().required(), isExclusive: boolean() })
  .required();
const unmeasuredLimitSchema = object({
  reference: string()
    .oneOf([...NAMED_REFERENCES, 'unknown'] as const)
    .required(),
  valueFt: number(),
}).required();

export const altitudeLimitSchema: ISchema<AltitudeLimit> = lazy((value) =>
  measuredReferenceSchema.isValidSync(value) ? measuredLimitSchema : unmeasuredLimitSchema,
);
