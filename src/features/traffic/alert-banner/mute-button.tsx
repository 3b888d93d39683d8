import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet } from 'react-native';

import { joinText } from '../../../core/descriptions/join-text';
import type { Target } from '../../../core/traffic/target';
import { useRuntime } from '../../../providers/app-context';
import { useTraffic } from '../../../providers/use-runtime-state';
import { Icon, RADIUS, Touchable } from '../../../ui';
import { useMuteAction, useMuteCountdown } from '../use-target-mute';
import type { BannerKind } from './banner-kinds';
import { BannerText } from './banner-text';

interface MuteButtonProps {
  target: Target;
  kind: BannerKind;
  isCompact: boolean;
}

/** Mutes or unmutes `target`. While all targets are muted, it ends that instead. */
export function MuteButton({ target, kind, isCompact }: MuteButtonProps) {
  const { setAllMuted } = useRuntime().traffic;
  const isAllMuted = useTraffic((snapshot) => snapshot.allMutedUntilMs !== null);
  const muteAction = useMuteAction(target);
  const countdown = useMuteCountdown(target);
  const { icon, label, onPress } = isAllMuted
    ? { icon: Bell, label: 'Unmute all', onPress: () => setAllMuted(false) }
    : { ...muteAction, label: joinText([muteAction.label, countdown], ' ') };
  const compactLabel = isAllMuted || countdown !== null ? 'Unmute' : 'Mute';

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.full,
        { backgroundColor: kind.shade },
      ]}
    >
      <Icon icon={icon} color={kind.text} size={18} />
      <BannerText
        weight="semibold"
        color={kind.text}
        isNumeric
        style={isCompact && styles.compactLabel}
      >
        {isCompact ? compactLabel : label}
      </BannerText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', minHeight: 48, borderRadius: RADIUS.button },
  full: { flexDirection: 'row', gap: 6, paddingHorizontal: 12 },
  compact: { minWidth: 56, padding: 5 },
  compactLabel: { fontSize: 12, lineHeight: 18 },
});
