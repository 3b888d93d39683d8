import Eye from 'lucide-react-native/icons/eye';

import type { RecordedIdentity } from '../../core/history/recorded-identity';
import type { AlertLevel } from '../../core/traffic/target';
import {
  Badge,
  CenteredSvg,
  IconTile,
  Tile,
  TrafficGlyph,
  useIsLargeText,
  useIsNarrowWindow,
} from '../../ui';

const TILE_SIZE = 44;

export interface RecordTileProps {
  /** Null for a visual sighting. */
  identity: RecordedIdentity | null;
  alertLevel?: AlertLevel;
}

export function RecordTile({ identity, alertLevel = 'none' }: RecordTileProps) {
  if (identity === null) return <IconTile icon={Eye} color="drone" size={TILE_SIZE} />;
  const color = alertLevel === 'none' ? identity.kind : alertLevel;
  return (
    <Tile color={color} size={TILE_SIZE}>
      <CenteredSvg size={TILE_SIZE}>
        {identity.kind === 'drone' ? (
          <TrafficGlyph shape="drone" color={color} />
        ) : (
          <TrafficGlyph shape="arrow" color={color} transform="rotate(45)" />
        )}
      </CenteredSvg>
    </Tile>
  );
}

export function AlertLevelBadge({ alertLevel }: { alertLevel: AlertLevel }) {
  return alertLevel !== 'none' && <Badge label={alertLevel.toUpperCase()} color={alertLevel} />;
}

/** Returns false when the text of a row needs the room. */
export function useHasRowTiles(): boolean {
  const isLargeText = useIsLargeText();
  return !useIsNarrowWindow() && !isLargeText;
}
