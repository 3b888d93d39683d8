import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import ShieldX from 'lucide-react-native/icons/shield-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { formatFlightPeriod } from '../../core/preflight/flight-plan';
import type { PreflightResult } from '../../core/preflight/run-preflight';
import { VERDICT_TITLES, type Verdict, type VerdictStatus } from '../../core/preflight/verdict';
import { formatCoordinate } from '../../core/units/format-direction';
import {
  applyOpacity,
  Card,
  Icon,
  Text,
  useTextScale,
  useTheme,
  useTint,
  type ColorName,
} from '../../ui';
import { STATUS_COLORS } from './finding-style';

const VERDICT_ICONS: Record<VerdictStatus, LucideIcon> = {
  restricted: ShieldX,
  authorization: ShieldAlert,
  unknown: ShieldQuestionMark,
  caution: TriangleAlert,
  clear: ShieldCheck,
};

interface VerdictFrameProps {
  color: ColorName;
  symbol: ReactNode;
  title: string;
  children: ReactNode;
}

function VerdictFrame({ color, symbol, title, children }: VerdictFrameProps) {
  const tint = {
    // The light theme's caution color is a brown, whose tint looks gray over a large area.
    backgroundColor: useTint(color === 'caution' ? 'cautionFill' : color),
    borderColor: applyOpacity(useTheme().colors[color], 0.45),
  };
  return (
    <Card aria-live="polite" style={[styles.card, tint]}>
      <View style={styles.header}>
        {symbol}
        <Text
          role="heading"
          variant="heading"
          color={color === 'textSecondary' ? 'text' : color}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      {children}
    </Card>
  );
}

function VerdictMessage({ message, emphasis = '' }: Verdict) {
  const emphasisIndex = message.lastIndexOf(emphasis);
  return (
    <Text>
      {message.slice(0, emphasisIndex)}
      <Text weight="bold">{emphasis}</Text>
      {message.slice(emphasisIndex + emphasis.length)}
    </Text>
  );
}

function PlanCaption({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View style={styles.planCaption}>
      <Icon icon={icon} color="textSecondary" size={13 * useTextScale()} />
      <Text variant="caption" color="textSecondary" style={styles.planText}>
        {text}
      </Text>
    </View>
  );
}

export function VerdictCard({ result: { verdict, input } }: { result: PreflightResult }) {
  const color = STATUS_COLORS[verdict.status];
  return (
    <VerdictFrame
      color={color}
      symbol={<Icon icon={VERDICT_ICONS[verdict.status]} color={color} size={26} />}
      title={VERDICT_TITLES[verdict.status]}
    >
      <VerdictMessage {...verdict} />
      <View style={styles.footer}>
        {verdict.note !== undefined && (
          <Text variant="caption" weight="medium">
            {verdict.note}
          </Text>
        )}
        <View style={styles.plan}>
          <PlanCaption icon={Clock} text={formatFlightPeriod(input.plan, input.nowEpochMs)} />
          <PlanCaption icon={MapPin} text={formatCoordinate(input.site.position)} />
        </View>
      </View>
    </VerdictFrame>
  );
}

export function PendingVerdictCard() {
  const color = useTheme().colors.accent;
  return (
    <VerdictFrame
      color="textSecondary"
      symbol={<ActivityIndicator aria-hidden color={color} style={styles.spinner} />}
      title="Checking this flight"
    >
      <Text>Getting the latest airspace, TFRs and weather. This takes a few seconds.</Text>
    </VerdictFrame>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, gap: 8 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  footer: { gap: 4 },
  plan: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  planCaption: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  planText: { flexShrink: 1 },
  spinner: { width: 26 },
});
