import Bell from 'lucide-react-native/icons/bell';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { capitalizeText, joinText } from '../../../core/descriptions/join-text';
import { formatCountdown, formatSeconds } from '../../../core/descriptions/target-status';
import type { Target } from '../../../core/traffic/target';
import { useRuntime } from '../../../providers/app-context';
import { useSettings, useTraffic, useUnits } from '../../../providers/use-runtime-state';
import { Icon, RADIUS, Text, Touchable, useTheme } from '../../../ui';
import { useTargetMute } from '../use-target-mute';
import {
  describeAlert,
  describeOtherAlerts,
  selectBannerTargets,
  type AlertDescription,
} from './describe-alert';
import { DirectionDial } from './direction-dial';

const MIN_REGULAR_WIDTH = 340;
const MIN_WIDE_WIDTH = 500;
const MAX_TEXT_SCALE = 1.3;

const BANNER_KINDS = {
  warning: {
    title: 'Warning',
    fill: 'warningFill',
    text: 'onWarningFill',
    dot: 'warningFill',
    shade: '#00000047',
  },
  converging: {
    title: 'Converging',
    fill: 'cautionFill',
    text: 'onCautionFill',
    dot: 'onCautionFill',
    shade: '#0000001F',
  },
} as const;

interface BannerContentProps {
  target: Target;
  kind: (typeof BANNER_KINDS)[keyof typeof BANNER_KINDS];
  description: AlertDescription;
  /** The time until a converging target reaches the warning volume. */
  countdown: string | null;
}

interface AlertBannerProps extends Pick<ViewProps, 'style' | 'onLayout'> {
  isCompact: boolean;
}

/** The most urgent warning or converging target. Renders nothing when there is none. */
export function AlertBanner({ isCompact, style, onLayout }: AlertBannerProps) {
  const { colors } = useTheme();
  const { targets, nowMs, ownship } = useTraffic((snapshot) => snapshot);
  const fixedSiteName = useSettings((settings) => settings.alerts.fixedSite?.name ?? null);
  const context = { nowMs, ownship, fixedSiteName, units: useUnits() };
  const [target, ...otherTargets] = selectBannerTargets(targets);
  if (!target) return null;

  const timeToWarningS = target.alertLevel === 'warning' ? null : target.timeToWarningS;
  const kind = BANNER_KINDS[timeToWarningS === null ? 'warning' : 'converging'];
  const otherAlerts = describeOtherAlerts(otherTargets, context);
  const Content = isCompact ? CompactContent : FullContent;
  return (
    <View
      role="alert"
      aria-label={kind.title}
      onLayout={onLayout}
      style={[
        isCompact ? styles.compactBanner : styles.fullBanner,
        { backgroundColor: colors[kind.fill] },
        style,
      ]}
    >
      <Content
        target={target}
        kind={kind}
        description={describeAlert(target, context)}
        countdown={timeToWarningS === null ? null : formatSeconds(timeToWarningS)}
      />
      {otherAlerts !== null && (
        <View style={[styles.otherAlerts, { borderColor: kind.shade }]}>
          <BannerText variant="caption" weight="semibold" color={kind.text}>
            {otherAlerts}
          </BannerText>
        </View>
      )}
    </View>
  );
}

/** Text that scales less than other text, so that the banner leaves room for the screen. */
function BannerText(props: ComponentProps<typeof Text>) {
  return <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} {...props} />;
}

function FullContent({ target, kind, description, countdown }: BannerContentProps) {
  const color = kind.text;
  return (
    <>
      <View style={styles.titleRow}>
        <Icon icon={TriangleAlert} color={color} size={17} />
        <BannerText variant="caption" weight="bold" color={color} style={styles.title}>
          {kind.title.toUpperCase()}
        </BannerText>
        <BannerText
          variant="caption"
          weight="medium"
          color={color}
          numberOfLines={1}
          style={styles.fill}
        >
          {description.subject}
        </BannerText>
      </View>
      <View style={styles.row}>
        <DirectionDial target={target} color={kind.dot} size={60} />
        <View style={styles.fill}>
          <BannerText variant="title" color={color} isNumeric style={styles.position}>
            {capitalizeText(description.position)}
          </BannerText>
          <BannerText variant="rowTitle" color={color}>
            {description.detail}
          </BannerText>
        </View>
      </View>
      <View style={styles.row}>
        <View style={styles.fill}>
          {countdown !== null && (
            <BannerText variant="rowTitle" weight="bold" color={color} isNumeric>
              {`Warning in ${countdown}`}
            </BannerText>
          )}
          <BannerText variant="caption" weight="semibold" color={color}>
            {description.prediction}
          </BannerText>
        </View>
        <MuteButton target={target} kind={kind} isCompact={false} />
      </View>
    </>
  );
}

/** Distributes the text over the lines that a compact banner of `width` has room for. */
function arrangeCompactText({ description, countdown }: BannerContentProps, width: number) {
  const { type, position, detail } = description;
  const prediction =
    countdown === null ? description.prediction : `Converging, warning in ${countdown}`;
  if (width < MIN_REGULAR_WIDTH) {
    return { title: capitalizeText(position), body: detail, footer: joinText([type, prediction]) };
  }
  const body = joinText([detail, prediction], width < MIN_WIDE_WIDTH ? '\n' : ' · ');
  return { title: `${type}, ${position}`, body, footer: null };
}

function CompactContent(props: BannerContentProps) {
  const { target, kind } = props;
  const [width, setWidth] = useState(MIN_REGULAR_WIDTH);
  const textScale = Math.min(MAX_TEXT_SCALE, useWindowDimensions().fontScale);
  const { title, body, footer } = arrangeCompactText(props, width / textScale);
  return (
    <View
      style={styles.compactContent}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={styles.compactRow}>
        <DirectionDial target={target} color={kind.dot} size={footer === null ? 44 : 36} />
        <View style={styles.fill}>
          <BannerText weight="bold" color={kind.text} isNumeric style={styles.compactTitle}>
            {title}
          </BannerText>
          <BannerText variant="caption" weight="medium" color={kind.text}>
            {body}
          </BannerText>
        </View>
        <MuteButton target={target} kind={kind} isCompact />
      </View>
      {footer !== null && (
        <BannerText weight="medium" color={kind.text} style={styles.compactFooter}>
          {footer}
        </BannerText>
      )}
    </View>
  );
}

interface MuteButtonProps extends Pick<BannerContentProps, 'target' | 'kind'> {
  isCompact: boolean;
}

function MuteButton({ target, kind, isCompact }: MuteButtonProps) {
  const { setAllMuted } = useRuntime().traffic;
  const { allMutedUntilMs, nowMs } = useTraffic((snapshot) => snapshot);
  const targetMute = useTargetMute(target);
  const { icon, label, onPress } =
    allMutedUntilMs === null
      ? targetMute
      : { icon: Bell, label: 'Unmute all', onPress: () => setAllMuted(false) };
  const mutedUntilMs = allMutedUntilMs ?? target.mutedUntilMs;
  const fullLabel =
    mutedUntilMs === null ? label : `Unmute ${formatCountdown(mutedUntilMs - nowMs)}`;
  const compactLabel = mutedUntilMs === null ? 'Mute' : 'Unmute';

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.muteButton,
        isCompact ? styles.compactMuteButton : styles.fullMuteButton,
        { backgroundColor: kind.shade },
      ]}
    >
      <Icon icon={icon} color={kind.text} size={18} />
      <BannerText
        variant={isCompact ? 'caption' : 'body'}
        weight="semibold"
        color={kind.text}
        isNumeric
      >
        {isCompact ? compactLabel : fullLabel}
      </BannerText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fullBanner: { gap: 8, paddingHorizontal: 16, paddingVertical: 14 },
  compactBanner: { gap: 8, paddingHorizontal: 12, paddingVertical: 8 },
  fill: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { letterSpacing: 0.4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  position: { fontSize: 28, lineHeight: 34 },
  compactContent: { gap: 4 },
  compactRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  compactFooter: { fontSize: 12, lineHeight: 16 },
  compactTitle: { fontSize: 16, lineHeight: 20, letterSpacing: -0.2 },
  muteButton: { alignItems: 'center', minHeight: 48, borderRadius: RADIUS.button },
  fullMuteButton: { flexDirection: 'row', gap: 6, paddingHorizontal: 12 },
  compactMuteButton: { minWidth: 56, paddingHorizontal: 6, paddingVertical: 6 },
  otherAlerts: { borderTopWidth: 1, paddingTop: 6 },
});
