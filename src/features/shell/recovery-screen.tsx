import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState, IconTile, Screen, Text, useScreenContentStyle } from '../../ui';
import { AlertBannerFrame } from './alert-banner-frame';
import { AppFrame } from './app-frame';

/** Replaces the screens after a render error. The runtime is outside React, so alerts continue. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps) {
  const contentStyle = useScreenContentStyle();
  return (
    <AppFrame>
      <AlertBannerFrame isAlwaysDocked>
        <Screen header={null} hasBottomInset>
          <ScrollView contentContainerStyle={[contentStyle, styles.content]}>
            <EmptyState
              isCompact
              illustration={<IconTile icon={TriangleAlert} color="caution" size={64} />}
              title="This screen stopped working"
              message="Traffic is still being monitored, and alerts will still sound."
              action={{ label: 'Try again', onPress: () => void retry() }}
            />
            <Text selectable variant="caption" color="textSecondary" align="center">
              {error.message}
            </Text>
          </ScrollView>
        </Screen>
      </AlertBannerFrame>
    </AppFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
