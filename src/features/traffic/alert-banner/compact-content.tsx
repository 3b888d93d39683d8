import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { capitalizeText, joinText } from '../../../core/descriptions/join-text';
import { useTextScale } from '../../../ui';
import { BannerSummary, type BannerContentProps } from './banner-content';
import type { BannerKind } from './banner-kinds';
import { BannerText, MAX_BANNER_TEXT_SCALE, QuantityText } from './banner-text';
import { DirectionDial } from './direction-dial';
import { MuteButton } from './mute-button';

const MIN_REGULAR_WIDTH = 340;
const MIN_WIDE_WIDTH = 580;

interface CompactContentProps extends BannerContentProps {
  otherAlertCount: number;
}

interface LayoutProps extends CompactContentProps {
  status: string | null;
}

const LAYOUTS = { narrow: NarrowLayout, regular: RegularLayout, wide: WideLayout };

function getWidthClass(width: number): keyof typeof LAYOUTS {
  if (width < MIN_REGULAR_WIDTH) return 'narrow';
  return width < MIN_WIDE_WIDTH ? 'regular' : 'wide';
}

export function CompactContent(props: CompactContentProps) {
  const { countdown, shortPrediction } = props.description;
  const [layoutWidth, setLayoutWidth] = useState(MIN_REGULAR_WIDTH);
  const textScale = Math.min(MAX_BANNER_TEXT_SCALE, useTextScale());
  const Layout = LAYOUTS[getWidthClass(layoutWidth / textScale)];
  return (
    <View onLayout={(event) => setLayoutWidth(event.nativeEvent.layout.width)}>
      <Layout {...props} status={countdown ?? shortPrediction} />
    </View>
  );
}

/** The last line runs below the dial and the button, which leave too little width between them. */
function NarrowLayout({
  target,
  kind,
  description,
  status,
  otherAlertCount,
  onPress,
}: LayoutProps) {
  return (
    <>
      <View style={[styles.row, styles.narrowRow]}>
        <DirectionDial target={target} color={kind.dot} size={36} />
        <BannerSummary onPress={onPress} style={styles.fill}>
          <BannerText variant="rowTitle" weight="bold" color={kind.text} isNumeric>
            {capitalizeText(description.position)}
          </BannerText>
          <Caption kind={kind} text={description.detail} />
        </BannerSummary>
        <MuteButton target={target} kind={kind} isCompact />
      </View>
      <View style={styles.line}>
        <Caption kind={kind} text={joinText([description.type, status])} />
        <OtherAlertCount kind={kind} count={otherAlertCount} />
      </View>
    </>
  );
}

function RegularLayout({
  target,
  kind,
  description,
  status,
  otherAlertCount,
  onPress,
}: LayoutProps) {
  return (
    <View style={styles.row}>
      <DirectionDial target={target} color={kind.dot} size={44} />
      <BannerSummary onPress={onPress} style={styles.fill}>
        <BannerText variant="heading" color={kind.text} isNumeric style={styles.regularTitle}>
          {`${description.type}, ${description.position}`}
        </BannerText>
        <Caption kind={kind} text={description.detail} />
        <View style={styles.line}>
          {status !== null && <Caption kind={kind} text={status} />}
          <OtherAlertCount kind={kind} count={otherAlertCount} />
        </View>
      </BannerSummary>
      <MuteButton target={target} kind={kind} isCompact />
    </View>
  );
}

function WideLayout({ target, kind, description, status, otherAlertCount, onPress }: LayoutProps) {
  return (
    <View style={[styles.row, styles.wideRow]}>
      <DirectionDial target={target} color={kind.dot} size={44} />
      <BannerSummary onPress={onPress} style={styles.fill}>
        <View style={styles.line}>
          <BannerText variant="heading" color={kind.text} isNumeric>
            {`${description.type}, ${description.position}`}
          </BannerText>
          <OtherAlertCount kind={kind} count={otherAlertCount} />
        </View>
        <Caption kind={kind} text={joinText([description.detail, status])} />
      </BannerSummary>
      <MuteButton target={target} kind={kind} isCompact={false} />
    </View>
  );
}

function Caption({ kind, text }: { kind: BannerKind; text: string }) {
  return <QuantityText variant="caption" weight="medium" color={kind.text} text={text} />;
}

function OtherAlertCount({ kind, count }: { kind: BannerKind; count: number }) {
  if (count === 0) return null;
  return (
    <View style={[styles.count, { backgroundColor: kind.shade }]}>
      <BannerText variant="caption" weight="bold" color={kind.text}>
        {`+${count} more`}
      </BannerText>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  narrowRow: { marginBottom: 4 },
  wideRow: { gap: 12 },
  regularTitle: { fontSize: 16, lineHeight: 20, letterSpacing: -0.2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  count: { borderRadius: 8, paddingHorizontal: 6 },
});
