import type { LucideIcon } from 'lucide-react-native';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import Helicopter from 'lucide-react-native/icons/helicopter';
import Layers from 'lucide-react-native/icons/layers';
import LocateOff from 'lucide-react-native/icons/locate-off';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import Shield from 'lucide-react-native/icons/shield';
import Sunset from 'lucide-react-native/icons/sunset';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import UtilityPole from 'lucide-react-native/icons/utility-pole';
import Wind from 'lucide-react-native/icons/wind';

import type { Finding, FindingStatus, FindingTopic } from '../../core/preflight/finding';
import type { ColorName } from '../../ui';
import { isSevereAlert } from '../weather/alert-severity';

export const STATUS_COLORS: Record<FindingStatus, ColorName> = {
  restricted: 'warning',
  authorization: 'caution',
  unknown: 'textSecondary',
  caution: 'caution',
  info: 'accent',
  clear: 'success',
};

/** A severe alert keeps the color that it has on the Weather tab. */
export function getFindingColor({ status, source }: Finding): ColorName {
  const isSevere = source?.type === 'weatherAlert' && isSevereAlert(source.alert);
  return isSevere && status === 'caution' ? 'warning' : STATUS_COLORS[status];
}

export const TOPIC_ICONS: Record<FindingTopic, LucideIcon> = {
  position: LocateOff,
  airspace: Layers,
  adjacentAirspace: Layers,
  airspaceFloor: Layers,
  specialAirspace: Shield,
  tfr: Timer,
  notices: FileText,
  stadium: Trophy,
  height: ArrowUpToLine,
  airport: PlaneLanding,
  heliport: Helicopter,
  obstruction: UtilityPole,
  weather: CloudOff,
  weatherAlert: TriangleAlert,
  precipitation: CloudRain,
  wind: Wind,
  visibility: Eye,
  clouds: Cloud,
  daylight: Sunset,
};
