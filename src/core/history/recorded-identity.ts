import type { Target } from '../traffic/target';

/** The facts that identify a target after it is gone. */
export interface RecordedIdentity extends Pick<
  Target,
  | 'kind'
  | 'category'
  | 'source'
  | 'isTisB'
  | 'icao'
  | 'isAddressTemporary'
  | 'callsign'
  | 'uasId'
  | 'secondaryUasId'
  | 'operatorId'
  | 'selfIdText'
> {
  exemption: 'ownDrone' | null;
}

export function captureIdentity(target: Target): RecordedIdentity {
  return {
    kind: target.kind,
    category: target.category,
    source: target.source,
    isTisB: target.isTisB,
    icao: target.icao,
    isAddressTemporary: target.isAddressTemporary,
    callsign: target.callsign,
    uasId: target.uasId,
    secondaryUasId: target.secondaryUasId,
    operatorId: target.operatorId,
    selfIdText: target.selfIdText,
    exemption: target.exemption === 'ownDrone' ? 'ownDrone' : null,
  };
}

/** Returns the ID that the target has on every flight, or null if it broadcasts none. */
export function getTargetId({
  uasId,
  icao,
  isAddressTemporary,
}: Pick<Target, 'uasId' | 'icao' | 'isAddressTemporary'>): string | null {
  if (uasId !== null) return `uas:${uasId}`;
  return icao === null || isAddressTemporary ? null : `icao:${icao}`;
}
