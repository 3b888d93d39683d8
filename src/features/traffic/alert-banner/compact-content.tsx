import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { capitalizeText, joinText } from '../../../core/descriptions/join-text';
import { useTextScale } from '../../../ui';
import { BannerSummary, type BannerContentProps } from './banner-content';
import { BannerText, MAX_BANNER_TEXT_SCALE, QuantityText } from './banner-text';
import { DirectionDial } from './direction-dial';
import { MuteButton } from './mute-button';

const MIN_REGULAR_WIDTH = 340;
const MIN_WIDE_WIDTH = 580;

interface CompactContentProps extends BannerContentProps {
  otherAlertCount: number;
}

export function CompactContent(props: CompactContentProps) {
  const [layoutWidth, setLayoutWidth] = useState(MIN_REGULAR_WIDTH);
  const width = layoutWidth / Math.min(MAX_BANNER_TEXT_SCALE, useTextScale());
  return (
    <View onLayout={(event) => setLayoutWidth(event.nativeEvent.layout.width)}>
      {width < MIN_REGULAR_WIDTH ? (
        <NarrowLayout {...props} />
      ) : (
        <RowLayout {...props} isWide={width >= MIN_WIDE_WIDTH} />
      )}
    </View>
  );
}

/** The last line runs below the dial and the button, which leave too little width between them. */
function NarrowLayout(props: CompactContentProps) {
  const { target, kind, description, onPress } = props;
  return (
    <>
      <View style={[styles.row, styles.narrowRow]}>
        <DirectionDial target={target} color={kind.dot} size={36} />
        <BannerSummary onPress={onPress} style={styles.fill}>
          <BannerText variant="rowTitle" weight="bold" color={kind.text} isNumeric>
            {capitalizeText(description.position)}
          </BannerText>
          <Caption {...props} text={description.detail} />
        </BannerSummary>
        <MuteButton target={target} kind={kind} isCompact />
      </View>
      <StatusLine {...props} prefix={description.type} />
    </>
  );
}

function RowLayout(props: CompactContentProps & { isWide: boolean }) {
  const { target, kind, description, isWide, onPress } = props;
  return (
    <View style={[styles.row, isWide && styles.wideRow]}>
      <DirectionDial target={target} color={kind.dot} size={44} />
      <BannerSummary onPress={onPress} style={styles.fill}>
        <BannerText
          variant="heading"
          color={kind.text}
          isNumeric
          style={!isWide && styles.smallTitle}
        >
          {`${description.type}, ${description.position}`}
        </BannerText>
        {!isWide && <Caption {...props} text={description.detail} />}
        <StatusLine {...props} prefix={isWide ? description.detail : null} />
      </BannerSummary>
      <MuteButton target={target} kind={kind} isCompact={!isWide} />
    </View>
  );
}

function Caption({ kind, text }: BannerContentProps & { text: string }) {
  return <QuantityText variant="caption" weight="medium" color={kind.text} text={text} />;
}

function StatusLine(props: CompactContentProps & { prefix: string | null }) {
  const { kind, description, otherAlertCount, prefix } = props;
  const text = joinText([prefix, description.countdown ?? description.shortPrediction]);
  return (
    <View style={styles.statusLine}>
      {text !== '' && <Caption {...props} text={text} />}
      {otherAlertCount > 0 && (
        <View style={[styles.count, { backgroundColor: kind.shade }]}>
          <BannerText variant="caption" weight="bold" color={kind.text}>
            {`+${otherAlertCount} more`}
          </BannerText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  narrowRow: { marginBottom: 4 },
  wideRow: { gap: 12 },
  smallTitle: { fontSize: 16, lineHeight: 20, letterSpacing: -0.2 },
  statusLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  count: { borderRadius: 8, paddingHorizontal: 6 },
});
