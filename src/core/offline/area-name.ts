import { object, string } from 'yup';

const MAX_NAME_LENGTH = 60;

export const areaNameSchema = object({
  name: string()
    .trim()
    .required('Enter a name for this area.')
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
});

/** Returns the first of "Area 1", "Area 2" and so on that is not in `usedNames`. */
export function suggestAreaName(usedNames: readonly string[]): string {
  let ordinal = 1;
  while (usedNames.includes(`Area ${ordinal}`)) ordinal += 1;
  return `Area ${ordinal}`;
}
