import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { Size } from '../../../src/core/geo/screen-geometry';
import { DARK_COLORS } from '../../../src/ui';
import type { Simulator } from '../../simulator/simulator';
import type { Device } from '../devices';

const MARGIN = 20;
const BEZEL_WIDTH = 8;
const RING_RADII = [280, 380, 480, 580, 680, 780];

interface DeviceStageProps {
  device: Device;
  onLaunch: (simulator: Simulator | undefined) => void;
}

/** A browser refuses to frame the exact URL of the parent page. */
function getFrameUrl(): string {
  const url = new URL(window.location.href);
  url.searchParams.set('framed', '');
  return url.href;
}

function RangeRings() {
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      {RING_RADII.map((radius, index) => (
        <Circle
          key={radius}
          cx="50%"
          cy="50%"
          r={radius}
          fill={DARK_COLORS.accent}
          fillOpacity={0.012}
          stroke={DARK_COLORS.accent}
          strokeOpacity={0.14 - 0.02 * index}
        />
      ))}
    </Svg>
  );
}

/** An iframe gives the app a window of the device's size. It is scaled down to fit, not resized. */
function DeviceFrame({ device, onLaunch, stageSize }: DeviceStageProps & { stageSize: Size }) {
  const scale = Math.min(
    1,
    (stageSize.width - 2 * MARGIN) / (device.width + 2 * BEZEL_WIDTH),
    (stageSize.height - 2 * MARGIN) / (device.height + 2 * BEZEL_WIDTH),
  );
  const bezelShape = { borderRadius: device.cornerRadius + BEZEL_WIDTH, transform: [{ scale }] };
  return (
    <View style={[styles.bezel, bezelShape]}>
      <iframe
        title="App"
        src={getFrameUrl()}
        width={device.width}
        height={device.height}
        style={{ border: 0, borderRadius: device.cornerRadius }}
        onLoad={({ currentTarget }) => onLaunch(currentTarget.contentWindow?.preview?.simulator)}
      />
    </View>
  );
}

/** Fills its parent, with the app in a device frame at the center. */
export function DeviceStage(props: DeviceStageProps) {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View role="main" style={styles.stage} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <RangeRings />
      {size && <DeviceFrame {...props} stageSize={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#05070A' },
  bezel: {
    position: 'absolute',
    padding: BEZEL_WIDTH,
    backgroundColor: '#000000',
    boxShadow: '0 0 0 2px #3A4656, 0 24px 64px rgba(0, 0, 0, 0.6)',
  },
});
