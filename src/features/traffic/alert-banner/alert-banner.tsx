import { StyleSheet, View, type ViewProps } from 'react-native';

import { useSettings, useTraffic, useUnits } from '../../../providers/use-runtime-state';
import { useTheme } from '../../../ui';
import { BANNER_KINDS } from './banner-kinds';
import { CompactContent } from './compact-content';
import { describeAlert, describeOtherAlerts, selectBannerTargets } from './describe-alert';
import { FullContent } from './full-content';

interface AlertBannerProps extends Pick<ViewProps, 'style'> {
  /** A compact banner counts the other targets, instead of adding a row for them. */
  isCompact: boolean;
  onPressTarget?: (targetKey: string) => void;
}

/** The most urgent warning or converging target. Renders nothing when there is none. */
export function AlertBanner({ isCompact, onPressTarget, style }: AlertBannerProps) {
  const { colors } = useTheme();
  const { targets, nowMs, ownship } = useTraffic((snapshot) => snapshot);
  const hasFixedSite = useSettings((settings) => settings.alerts.fixedSite !== null);
  const context = { nowMs, ownship, hasFixedSite, units: useUnits() };
  const [target, ...otherTargets] = selectBannerTargets(targets);
  if (!target) return null;

  const kind = target.alertLevel === 'warning' ? BANNER_KINDS.warning : BANNER_KINDS.converging;
  const contentProps = {
    target,
    kind,
    description: describeAlert(target, context),
    onPress: onPressTarget && (() => onPressTarget(target.key)),
  };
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
      {isCompact ? (
        <CompactContent {...contentProps} otherAlertCount={otherTargets.length} />
      ) : (
        <FullContent {...contentProps} otherAlerts={describeOtherAlerts(otherTargets, context)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fullBanner: { paddingHorizontal: 16, paddingVertical: 14 },
  compactBanner: { paddingHorizontal: 12, paddingVertical: 8 },
});
