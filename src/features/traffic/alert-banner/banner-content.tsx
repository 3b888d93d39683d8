import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { capitalizeText, joinText } from '../../../core/descriptions/join-text';
import type { Target } from '../../../core/traffic/target';
import { Icon, Touchable } from '../../../ui';
import type { BannerKind } from './banner-kinds';
import { BannerText, MAX_TEXT_SCALE, QuantityText } from './banner-text';
import type { AlertDescription } from './describe-alert';
import { DirectionDial } from './direction-dial';
import { MuteButton } from './mute-button';

const MIN_REGULAR_WIDTH = 340;
const MIN_WIDE_WIDTH = 580;

interface BannerContentProps {
  target: Target;
  kind: BannerKind;
  description: AlertDescription;
  /** The time until a converging target reaches the warning volume. */
  countdown: string | null;
  onPress: (() => void) | undefined;
}

interface SummaryProps extends Pick<BannerContentProps, 'onPress'> {
  style: ViewStyle;
  children: ReactNode;
}

/** The description of the target, which is a button only with `onPress`. */
function Summary({ onPress, ...props }: SummaryProps) {
  return onPress ? <Touchable onPress={onPress} {...props} /> : <View {...props} />;
}

export function FullContent({ target, kind, description, countdown, onPress }: BannerContentProps) {
  const color = kind.text;
  const prediction = description.prediction ?? '';
  return (
    <>
      <Summary onPress={onPress} style={styles.fullSummary}>
        <View style={styles.row}>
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
          {onPress && <Icon icon={ChevronRight} color={color} size={18} />}
        </View>
        <View style={styles.wideRow}>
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
      </Summary>
      <View style={styles.row}>
        <View style={styles.fill}>
          {countdown === null ? (
            <QuantityText color={color} text={prediction.replace(', ', ',\n')} />
          ) : (
            <>
              <BannerText variant="rowTitle" weight="bold" color={color} isNumeric>
                {`Warning in ${countdown}`}
              </BannerText>
              <QuantityText variant="caption" color={color} text={prediction} />
            </>
          )}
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

export function CompactContent(props: BannerContentProps) {
  const { target, kind, onPress } = props;
  const [layoutWidth, setLayoutWidth] = useState(MIN_REGULAR_WIDTH);
  const width = layoutWidth / Math.min(MAX_TEXT_SCALE, useWindowDimensions().fontScale);
  const isWide = width >= MIN_WIDE_WIDTH;
  const { title, body, footer } = arrangeCompactText(props, width);
  return (
    <View
      style={styles.compactContent}
      onLayout={(event) => setLayoutWidth(event.nativeEvent.layout.width)}
    >
      <View style={isWide ? styles.wideRow : styles.row}>
        <DirectionDial target={target} color={kind.dot} size={footer === null ? 44 : 36} />
        <Summary onPress={onPress} style={styles.fill}>
          <BannerText
            variant="heading"
            color={kind.text}
            isNumeric
            style={!isWide && styles.compactTitle}
          >
            {title}
          </BannerText>
          <QuantityText variant="caption" weight="medium" color={kind.text} text={body} />
        </Summary>
        <MuteButton target={target} kind={kind} isCompact={!isWide} />
      </View>
      {footer !== null && (
        <QuantityText
          weight="medium"
          color={kind.text}
          text={footer}
          style={styles.compactFooter}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wideRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fullSummary: { gap: 8 },
  title: { letterSpacing: 0.4 },
  position: { fontSize: 28, lineHeight: 34 },
  compactContent: { gap: 4 },
  compactTitle: { fontSize: 16, lineHeight: 20, letterSpacing: -0.2 },
  compactFooter: { fontSize: 12, lineHeight: 16 },
});
