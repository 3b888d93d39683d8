import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { capitalizeText } from '../../../core/descriptions/join-text';
import { Icon } from '../../../ui';
import { BannerSummary, type BannerContentProps } from './banner-content';
import { BannerText, QuantityText } from './banner-text';
import { DirectionDial } from './direction-dial';
import { MuteButton } from './mute-button';

export function FullContent(props: BannerContentProps & { otherAlerts: string | null }) {
  const { target, kind, description, otherAlerts, onPress } = props;
  return (
    <View style={styles.rows}>
      <BannerSummary onPress={onPress} style={styles.rows}>
        <SubjectRow {...props} />
        <View style={styles.positionRow}>
          <DirectionDial target={target} color={kind.dot} size={60} />
          <View style={styles.fill}>
            <BannerText variant="title" color={kind.text} isNumeric style={styles.position}>
              {capitalizeText(description.position)}
            </BannerText>
            <BannerText variant="rowTitle" color={kind.text}>
              {description.detail}
            </BannerText>
          </View>
        </View>
      </BannerSummary>
      <View style={styles.row}>
        <View style={styles.fill}>
          <Prediction {...props} />
        </View>
        <MuteButton target={target} kind={kind} isCompact={false} />
      </View>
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

function SubjectRow({ kind, description, onPress }: BannerContentProps) {
  const textProps = { variant: 'caption', color: kind.text } as const;
  return (
    <View style={styles.row}>
      <Icon icon={TriangleAlert} color={kind.text} size={17} />
      <BannerText {...textProps} weight="bold" style={styles.title}>
        {kind.title.toUpperCase()}
      </BannerText>
      <BannerText {...textProps} weight="medium" numberOfLines={1} style={styles.fill}>
        {description.subject}
      </BannerText>
      {onPress && <Icon icon={ChevronRight} color={kind.text} size={18} />}
    </View>
  );
}

function Prediction({ kind, description: { countdown, prediction } }: BannerContentProps) {
  if (countdown === null) {
    return prediction && <QuantityText color={kind.text} text={prediction.replace(', ', ',\n')} />;
  }
  return (
    <>
      <BannerText variant="rowTitle" weight="bold" color={kind.text} isNumeric>
        {countdown}
      </BannerText>
      {prediction !== null && (
        <QuantityText variant="caption" color={kind.text} text={prediction} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  rows: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { letterSpacing: 0.4 },
  positionRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  position: { fontSize: 28, lineHeight: 34 },
  otherAlerts: { borderTopWidth: 1, paddingTop: 6 },
});
