import { StyleSheet, View, type ViewProps } from 'react-native';

import { formatSeconds } from '../../../core/descriptions/target-status';
import { useSettings, useTraffic, useUnits } from '../../../providers/use-runtime-state';
import { useTheme } from '../../../ui';
import { CompactContent, FullContent } from './banner-content';
import { BANNER_KINDS } from './banner-kinds';
import { BannerText } from './banner-text';
import { describeAlert, describeOtherAlerts, selectBannerTargets } from './describe-alert';

interface AlertBannerProps extends Pick<ViewProps, 'style'> {
  isCompact: boolean;
  onPressTarget?: (targetKey: string) => void;
}

/** The most urgent warning or converging target. Renders nothing when there is none. */
export function AlertBanner({ isCompact, onPressTarget, style }: AlertBannerProps) {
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
        onPress={onPressTarget && (() => onPressTarget(target.key))}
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

const styles = StyleSheet.create({
  fullBanner: { gap: 8, paddingHorizontal: 16, paddingVertical: 14 },
  compactBanner: { gap: 8, paddingHorizontal: 12, paddingVertical: 8 },
  otherAlerts: { borderTopWidth: 1, paddingTop: 6 },
});
