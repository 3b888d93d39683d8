import { XMLParser } from 'fast-xml-parser';
import { array, number, object, string, type AnySchema, type InferType } from 'yup';

/** The parser gives an element that occurs once as a value, and a repeated one as an array. */
function createRepeatedSchema<Element extends AnySchema>(elementSchema: Element) {
  return array<object, InferType<Element>>(elementSchema).ensure().defined();
}

/** An empty element counts as absent. */
function omitEmptyElement(value: unknown, originalValue: unknown): unknown {
  return originalValue === '' ? undefined : value;
}

const textSchema = string().transform(omitEmptyElement);
const numberSchema = number().transform(omitEmptyElement);
/** UTC without a designator, whatever the notice's `codeTimeZone` says. */
const timeSchema = textSchema.matches(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d$/);

const vertexSchema = object({
  codeType: textSchema,
  geoLat: textSchema,
  geoLong: textSchema,
  valRadiusArc: numberSchema,
  uomRadiusArc: textSchema,
});
const boundarySchema = object({ Avx: createRepeatedSchema(vertexSchema) }).transform(
  omitEmptyElement,
);

const scheduleGroupSchema = object({
  isTimeSeparate: textSchema,
  dateEffective: timeSchema,
  dateExpire: timeSchema,
  startTime: timeSchema,
  endTime: timeSchema,
}).transform(omitEmptyElement);

const areaGroupSchema = object({
  aseTFRArea: object({
    txtName: textSchema,
    codeDistVerLower: textSchema,
    valDistVerLower: numberSchema,
    uomDistVerLower: textSchema,
    codeDistVerUpper: textSchema,
    valDistVerUpper: numberSchema,
    uomDistVerUpper: textSchema,
    dayCode: createRepeatedSchema(string().defined()),
    ScheduleGroup: createRepeatedSchema(scheduleGroupSchema),
  }),
  abdMergedArea: boundarySchema,
  Aac: createRepeatedSchema(object({ codeOpr: textSchema })),
  aseShapes: createRepeatedSchema(object({ Abd: boundarySchema })),
});

const noticeSchema = object({
  NotUid: object({ dateIndexYear: string().required(), noSeqNo: string().required() }),
  dateEffective: timeSchema,
  dateExpire: timeSchema,
  // The notice as issued. `txtDescrTraditional` is generated from a template, and can contradict it.
  txtDescrUSNS: textSchema,
  txtDescrPurpose: textSchema,
  txtNamePOC: createRepeatedSchema(string().defined()),
  TfrNot: object({
    codeType: textSchema,
    TFRAreaGroup: createRepeatedSchema(areaGroupSchema),
  }).transform(omitEmptyElement),
});

const documentSchema = object({
  'XNOTAM-Update': object({ Group: object({ Add: object({ Not: noticeSchema }) }) }),
});

export type XnotamNotice = InferType<typeof noticeSchema>;
export type XnotamAreaGroup = InferType<typeof areaGroupSchema>;
export type XnotamScheduleGroup = InferType<typeof scheduleGroupSchema>;
export type XnotamVertex = InferType<typeof vertexSchema>;

// Values stay text, so that `noSeqNo` keeps its leading zeros. The HTML description is not read.
const parser = new XMLParser({ parseTagValue: false, stopNodes: ['*.txtDescrModern'] });

export function readXnotamNotice(xml: string): XnotamNotice {
  // The parser accepts unclosed elements, so a truncated file would silently lose its last areas.
  if (!xml.trimEnd().endsWith('</XNOTAM-Update>')) {
    throw new Error('The details are not a complete XNOTAM-Update document');
  }
  return documentSchema.validateSync(parser.parse(xml))['XNOTAM-Update'].Group.Add.Not;
}
