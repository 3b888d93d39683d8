const FORMAT_VERSION = 1;

export function serializeValue(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Returns null when `json` is damaged, has a later format, or makes `parseValue` throw. */
export function parseJson<Value>(
  json: string,
  parseValue: (value: unknown) => Value,
): Value | null {
  try {
    const { version, value } = JSON.parse(json) as { version: unknown; value: unknown };
    return version === FORMAT_VERSION ? parseValue(value) : null;
  } catch {
    return null;
  }
}
