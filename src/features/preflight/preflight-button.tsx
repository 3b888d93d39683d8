import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';

import type { Coordinate } from '../../core/geo/coordinate';
import { Button } from '../../ui';

export function PreflightButton({ position }: { position: Coordinate }) {
  return (
    <Button
      icon={ClipboardCheck}
      label="Preflight for this spot"
      onPress={() => router.navigate({ pathname: '/preflight', params: { ...position } })}
    />
  );
}
