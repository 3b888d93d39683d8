import type { Metar, WeatherSnapshot } from '@drone-airspace/contract';
import TowerControl from 'lucide-react-native/icons/tower-control';
import { StyleSheet, View } from 'react-native';

import { joinPhrases } from '../../core/descriptions/join-text';
import { computeBearingDeg } from '../../core/geo/geodesy';
import { formatBearing, getCompassPoint } from '../../core/units/format-direction';
import { formatInteger, formatQuantity, formatSpeed } from '../../core/units/format-quantity';
import { formatAge } from '../../core/units/format-time';
import { getDistanceUnit, type Units } from '../../core/units/units';
import { isMetarStale } from '../../core/weather/current-weather';
import { toAltimeterQuantity, toVisibilityQuantity } from '../../core/weather/format-weather';
import { useUnits } from '../../providers/use-runtime-state';
import {
  Badge,
  Card,
  DetailRow,
  DividedRows,
  ListCard,
  ListRow,
  RADIUS,
  Text,
  useTheme,
} from '../../ui';

/** The colors of aviation weather charts. */
const CATEGORY_COLORS = {
  VFR: 'success',
  MVFR: 'accent',
  IFR: 'warning',
  LIFR: 'airspaceMagenta',
} as const;
const NOT_REPORTED = 'Not reported';
/** The distance is from a rounded position, so a shorter one has no meaningful direction. */
const MIN_STATED_DISTANCE_NM = 2;

function describeLocation(snapshot: WeatherSnapshot, metar: Metar, units: Units): string {
  if (metar.distanceNm < MIN_STATED_DISTANCE_NM) return 'Nearby';
  const { symbol, factor } = getDistanceUnit(units);
  const direction = getCompassPoint(computeBearingDeg(snapshot, metar)).name;
  return `${formatInteger(metar.distanceNm * factor)} ${symbol} ${direction}`;
}

function describeWind({ windKt, windDirDeg, gustKt }: Metar, units: Units): string {
  if (windKt === null) return NOT_REPORTED;
  if (windKt === 0) return 'Calm';
  const direction = windDirDeg === null ? 'Variable' : formatBearing(windDirDeg);
  const gusts = gustKt === null ? null : `gusts ${formatSpeed(gustKt, units)}`;
  return joinPhrases(`${direction} at ${formatSpeed(windKt, units)}`, gusts);
}

interface MetarCardProps {
  snapshot: WeatherSnapshot;
  nowEpochMs: number;
}

export function MetarCard({ snapshot, nowEpochMs }: MetarCardProps) {
  const { colors } = useTheme();
  const units = useUnits();
  const { metar, metarStatus } = snapshot;
  if (metar === null) return <MissingMetarCard isCovered={metarStatus !== 'notCovered'} />;

  const { stationId, stationName, flightCategory, visibilityM, altimeterHpa } = metar;
  const age = formatAge(nowEpochMs - Date.parse(metar.observedAt));
  const visibility = visibilityM === null ? null : toVisibilityQuantity(visibilityM, units);
  const altimeter = altimeterHpa === null ? null : toAltimeterQuantity(altimeterHpa, units);
  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.header}>
          <Text role="heading" variant="rowTitle" style={styles.title}>
            {`${stationId} METAR`}
          </Text>
          {isMetarStale(metar, nowEpochMs) ? (
            <Badge label="OUTDATED" color="textSecondary" />
          ) : (
            flightCategory && (
              <Badge label={flightCategory} color={CATEGORY_COLORS[flightCategory]} />
            )
          )}
        </View>
        {stationName !== null && (
          <Text variant="caption" color="textSecondary">
            {stationName}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {`${describeLocation(snapshot, metar, units)} · observed ${age}`}
        </Text>
      </View>
      <DividedRows>
        <DetailRow label="Wind" value={describeWind(metar, units)} />
        <DetailRow
          label="Visibility"
          value={visibility ? formatQuantity(visibility) : NOT_REPORTED}
        />
        <DetailRow label="Altimeter" value={altimeter ? formatQuantity(altimeter) : NOT_REPORTED} />
      </DividedRows>
      <View style={[styles.rawReport, { backgroundColor: colors.surfaceRaised }]}>
        <Text selectable variant="caption" isNumeric>
          {metar.rawText}
        </Text>
      </View>
    </Card>
  );
}

function MissingMetarCard({ isCovered }: { isCovered: boolean }) {
  return (
    <ListCard>
      <ListRow
        icon={TowerControl}
        iconColor={isCovered ? 'caution' : 'stale'}
        title={isCovered ? 'METAR unavailable' : 'No recent METAR nearby'}
        subtitle="The ceiling is unknown. Check the cloud base before you fly."
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  title: { flexGrow: 1 },
  rawReport: { borderRadius: RADIUS.field, padding: 12 },
});
