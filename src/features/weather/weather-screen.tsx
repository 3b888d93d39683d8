import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { formatClockTime } from '../../core/units/format-time';
import { isWeatherNear, isWeatherStale } from '../../core/weather/current-weather';
import { NoticeRow, type Notice } from '../../map/map-notice';
import { useRuntime, useServices } from '../../providers/app-context';
import { useEpochMs } from '../../providers/use-epoch-ms';
import { useSettings } from '../../providers/use-runtime-state';
import {
  EmptyState,
  IconTile,
  InlineMessage,
  ListCard,
  MAX_TWO_COLUMN_WIDTH,
  Screen,
  ScreenScrollView,
  Text,
  TitleHeader,
} from '../../ui';
import { useManualRefresh } from './use-manual-refresh';
import { useWeatherNotice } from './use-weather-notice';
import { WeatherReport } from './weather-report';
import { WeatherSkeleton } from './weather-skeleton';

function useWeatherRefresh() {
  const { weather } = useRuntime();
  const { dialogs } = useServices();
  return useManualRefresh(async () => {
    await weather.refreshWeather();
    if (weather.state.getState().failure !== null) {
      dialogs.showToast('Could not update the weather', 'error');
    }
  });
}

export function WeatherScreen() {
  const weather = useStore(useRuntime().weather.state);
  const fixedSite = useSettings((settings) => settings.alerts.fixedSite);
  const nowEpochMs = useEpochMs();
  const refresh = useWeatherRefresh();
  const { position, snapshot, hasStorageFailed } = weather;
  const isNear = snapshot !== null && position !== null && isWeatherNear(snapshot, position);
  const isCurrent = isNear && !isWeatherStale(snapshot, nowEpochMs);
  const notice = useWeatherNotice({ weather, isCurrent, nowEpochMs, onRetry: refresh.onRefresh });

  const updateTime = snapshot && (
    <Text
      variant="caption"
      color={isCurrent ? 'textSecondary' : 'caution'}
      align="right"
      maxFontSizeMultiplier={1.3}
      style={styles.updateTime}
    >
      {`Updated ${formatClockTime(Date.parse(snapshot.fetchedAt), nowEpochMs)}`}
    </Text>
  );

  return (
    <Screen
      maxContentWidth={MAX_TWO_COLUMN_WIDTH}
      header={<TitleHeader title="Weather" trailing={updateTime} />}
    >
      <ScreenScrollView refresh={refresh}>
        {snapshot === null && notice?.isPending === true && <WeatherSkeleton {...notice} />}
        {snapshot === null && notice?.isPending === false && <MissingWeather {...notice} />}
        {snapshot !== null && (
          <>
            {notice && (
              <ListCard>
                <NoticeRow {...notice} />
              </ListCard>
            )}
            {fixedSite && isNear && (
              <InlineMessage
                message={`This is the weather at your fixed site, ${fixedSite.name}.`}
              />
            )}
            {hasStorageFailed && (
              <InlineMessage kind="caution" message="Could not save this report for offline use." />
            )}
            <WeatherReport snapshot={snapshot} isCurrent={isCurrent} nowEpochMs={nowEpochMs} />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

function MissingWeather({ icon, color, ...content }: Notice) {
  return (
    <EmptyState {...content} illustration={<IconTile icon={icon} color={color} size={72} />} />
  );
}

const styles = StyleSheet.create({
  updateTime: { flexShrink: 1 },
});
