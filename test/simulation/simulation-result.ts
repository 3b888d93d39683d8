export interface SimulationResult {
  figures: Record<string, number>;
  /** One message for each requirement that was not met. */
  failures: string[];
}

/** `requirements` maps the description of each requirement to whether it was met. */
export function createResult(
  figures: SimulationResult['figures'],
  requirements: Record<string, boolean>,
): SimulationResult {
  return { figures, failures: Object.keys(requirements).filter((name) => !requirements[name]) };
}
