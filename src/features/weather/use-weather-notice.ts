import type { WeatherSnapshot } from '@drone-airspace/contract';
import { millisecondsInMinute } from 'date-fns/constants';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ServerOff from 'lucide-react-native/icons/server-off';

import type { Coordinate } from '../../core/geo/coordinate';
import { computeDistanceNm } from '../../core/geo/geodesy';
import { formatDistance } from '../../core/units/format-quantity';
import { formatClockTime, formatDuration } from '../../core/units/format-time';
import type { Units } from '../../core/units/units';
import { isWeatherNear } from '../../core/weather/current-weather';
import type { Notice } from '../../map/map-notice';
import { useDeviceState, useTraffic, useUnits } from '../../providers/use-runtime-state';
import type { WeatherState } from '../../runtime/weather/weather-monitor';
import { usePermissionAction } from '../onboarding/permission-row';

const RETRY_MESSAGE = 'The app tries again every 5 minutes.';

const NOTICES = {
  locationDenied: {
    icon: LocateOff,
    color: 'caution',
    title: 'Weather needs your location',
    message: 'Allow precise location. Only a rounded position is sent.',
  },
  locating: {
    icon: Locate,
    color: 'accent',
    title: 'Finding your position',
    message: 'A clear view of the sky helps.',
  },
  loading: {
    icon: RefreshCw,
    color: 'accent',
    title: 'Getting the weather',
    message: 'This takes a few seconds.',
  },
  offline: {
    icon: CloudOff,
    color: 'caution',
    title: 'Weather needs internet',
    message: 'You are offline, or on a receiver’s Wi-Fi. Traffic alerts keep working.',
  },
  unreachable: {
    icon: ServerOff,
    color: 'caution',
    title: 'Can’t reach the weather server',
    message: RETRY_MESSAGE,
  },
  badResponse: {
    icon: CloudAlert,
    color: 'caution',
    title: 'The weather service is down',
    message: RETRY_MESSAGE,
  },
  notConfigured: {
    icon: ServerOff,
    color: 'stale',
    title: 'Weather is not set up',
    message: 'This version of the app has no server address. Check another source before you fly.',
  },
  forecastUnavailable: {
    icon: CloudAlert,
    color: 'caution',
    title: 'The forecast is unavailable',
    message: RETRY_MESSAGE,
  },
} satisfies Record<string, Notice>;

type NoticeName = keyof typeof NOTICES;

const RETRYABLE_NOTICE_NAMES: NoticeName[] = ['offline', 'unreachable', 'badResponse'];

interface WeatherNotice extends Notice {
  /** True for a state that ends without the user's help. */
  isPending: boolean;
}

interface WeatherNoticeOptions {
  weather: WeatherState;
  isCurrent: boolean;
  nowEpochMs: number;
  onRetry: () => void;
}

function useNoticeName(weather: WeatherState, isCurrent: boolean): NoticeName | null {
  const isLocationDenied = useTraffic(({ gpsState }) => gpsState === 'denied');
  const isOnline = useDeviceState((state) => state.isInternetReachable);
  const { position, snapshot, failure } = weather;
  if (position === null && isLocationDenied) return 'locationDenied';
  if (!isOnline) return 'offline';
  if (position === null) return 'locating';
  if (failure !== null) return failure;
  if (!isCurrent) return 'loading';
  return snapshot?.conditionsSource === 'forecast' ? null : 'forecastUnavailable';
}

function formatPositionSuffix(
  snapshot: WeatherSnapshot,
  position: Coordinate | null,
  units: Units,
): string {
  if (position === null) return ', for your last position';
  if (isWeatherNear(snapshot, position)) return '';
  return `, for a place ${formatDistance(computeDistanceNm(snapshot, position), units)} away`;
}

/** Says why the weather is missing, outdated or incomplete. Returns null when it is none of these. */
export function useWeatherNotice(options: WeatherNoticeOptions): WeatherNotice | null {
  const { weather, isCurrent, nowEpochMs, onRetry } = options;
  const { position, snapshot, isRefreshing } = weather;
  const name = useNoticeName(weather, isCurrent);
  const permissionAction = usePermissionAction('location');
  const units = useUnits();
  if (name === null) return null;

  const notice: WeatherNotice = {
    ...NOTICES[name],
    isPending: name === 'loading' || name === 'locating',
  };
  if (name === 'locationDenied') {
    notice.action = { label: 'Allow location', onPress: permissionAction.onPress };
  }
  if (position !== null && RETRYABLE_NOTICE_NAMES.includes(name)) {
    notice.action = { label: isRefreshing ? 'Trying…' : 'Retry', onPress: onRetry };
  }
  if (snapshot === null || name === 'forecastUnavailable') return notice;

  const fetchedAtEpochMs = Date.parse(snapshot.fetchedAt);
  const updateTime = formatClockTime(fetchedAtEpochMs, nowEpochMs);
  const age = formatDuration(Math.max(millisecondsInMinute, nowEpochMs - fetchedAtEpochMs));
  return {
    ...notice,
    title: name === 'offline' ? `${notice.title}; last updated ${updateTime}` : notice.title,
    message: `This report is ${age} old${formatPositionSuffix(snapshot, position, units)}.`,
  };
}
