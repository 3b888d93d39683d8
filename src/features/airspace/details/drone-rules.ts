import type { AirspaceProperties, AirspaceType } from '@drone-airspace/contract';
import Ban from 'lucide-react-native/icons/ban';
import Info from 'lucide-react-native/icons/info';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { requiresAuthorization } from '../../../core/airspace/volume';
import type { ListRowProps } from '../../../ui';

const CLOSED = { icon: Ban, iconColor: 'restriction' } as const;
const CAUTION = { icon: TriangleAlert, iconColor: 'caution', title: 'Fly with caution' } as const;
const AUTHORIZATION: ListRowProps = {
  icon: ShieldAlert,
  iconColor: 'caution',
  title: 'Drones need authorization',
  subtitle: 'Between the floor and the ceiling',
};

const DRONE_RULES: Record<AirspaceType, ListRowProps> = {
  classB: AUTHORIZATION,
  classC: AUTHORIZATION,
  classD: AUTHORIZATION,
  classE: {
    icon: Info,
    title: 'No Part 107 authorization for this area',
    subtitle: 'Other airspace at the same spot can still require one',
  },
  prohibited: { ...CLOSED, title: 'No flight', subtitle: 'Unless the using agency permits it' },
  restricted: {
    ...CLOSED,
    title: 'No flight while in use',
    subtitle: 'Ask the agency whether it is active',
  },
  flightRestrictedZone: {
    ...CLOSED,
    title: 'Closed to drones',
    subtitle: 'Unless you hold a specific FAA and TSA waiver',
  },
  nationalSecurity: {
    ...CLOSED,
    title: 'Closed to drones',
    subtitle: 'Unless the facility and the FAA permit it',
  },
  stadium: {
    ...CLOSED,
    title: 'Closed during major events',
    subtitle: 'From an hour before until an hour after. This app does not know the event times.',
  },
  specialFlightRules: {
    ...CAUTION,
    title: 'Special flight rules apply',
    subtitle: 'Read the NOTAMs for this area first',
  },
  militaryOperations: { ...CAUTION, subtitle: 'Military aircraft may be low and fast' },
  warning: { ...CAUTION, subtitle: 'Activity here can be hazardous to aircraft' },
  danger: { ...CAUTION, subtitle: 'Activity here can be hazardous to aircraft' },
  alert: { ...CAUTION, subtitle: 'Expect heavy training or unusual flying' },
};

export function getDroneRule(properties: AirspaceProperties): ListRowProps {
  return requiresAuthorization(properties) ? AUTHORIZATION : DRONE_RULES[properties.type];
}
