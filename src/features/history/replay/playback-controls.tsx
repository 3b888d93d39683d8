import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton, MIN_TOUCH_SIZE, Text, Touchable, useTheme } from '../../../ui';
import type { Playback } from './playback';

interface PlaybackControlsProps {
  playback: Playback;
  isCompact: boolean;
}

export function PlaybackControls({ playback, isCompact }: PlaybackControlsProps) {
  const { colors } = useTheme();
  const isPlaying = useStore(playback.state, (state) => state.isPlaying);
  const speed = useStore(playback.state, (state) => state.speed);
  const PlayIcon = isPlaying ? Pause : Play;
  return (
    <View style={styles.controls}>
      <IconButton
        icon={RotateCcw}
        color="textSecondary"
        accessibilityLabel="Play from the start"
        onPress={playback.restartPlayback}
      />
      <Touchable
        aria-label={isPlaying ? 'Pause' : 'Play'}
        onPress={playback.togglePlayback}
        style={[
          styles.playButton,
          isCompact && styles.compactPlayButton,
          { backgroundColor: colors.text },
        ]}
      >
        <PlayIcon color={colors.surface} fill={colors.surface} size={22} />
      </Touchable>
      <Touchable aria-label={`Speed, ${speed}×`} onPress={playback.selectNextSpeed}>
        <Text variant="rowTitle" color="textSecondary" align="center" maxFontSizeMultiplier={1.2}>
          {`${speed}×`}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 20 },
  playButton: { width: 52, height: 52, borderRadius: 26, alignItems: 'center' },
  compactPlayButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
