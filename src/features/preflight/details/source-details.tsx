import type { ReactNode } from 'react';

import { formatVolumeName } from '../../../core/airspace/format-names';
import type { Finding, PreflightInput } from '../../../core/preflight/finding';
import { Card, SectionHeader } from '../../../ui';
import { AirportDetails } from '../../airspace/details/airport-details';
import { ObstructionDetails } from '../../airspace/details/obstruction-details';
import { VolumeDetails } from '../../airspace/details/volume-details';
import { AlertText } from '../../weather/alert-text';
import { GustsCard } from '../../weather/gusts-card';
import { MetarCard } from '../../weather/metar-card';
import { PrecipCard } from '../../weather/precip-card';
import { WeatherAttribution } from '../../weather/weather-attribution';
import { NoticeList } from './notice-list';

interface SourceDetailsProps {
  finding: Finding;
  input: PreflightInput;
}

const WEATHER_CARDS: Partial<Record<Finding['topic'], typeof GustsCard>> = {
  wind: GustsCard,
  precipitation: PrecipCard,
  visibility: MetarCard,
  clouds: MetarCard,
};

function WeatherDetails({ finding, input: { weather, nowEpochMs } }: SourceDetailsProps) {
  const WeatherCard = WEATHER_CARDS[finding.topic];
  if (WeatherCard === undefined || weather === null) return null;
  return (
    <>
      <SectionHeader title="Latest for this spot" />
      <WeatherCard snapshot={weather} nowEpochMs={nowEpochMs} />
      <WeatherAttribution attributions={weather.attributions} />
    </>
  );
}

/** Shows the record or the weather behind a finding, as the Map and Weather tabs do. */
export function SourceDetails({ finding, input }: SourceDetailsProps): ReactNode {
  const { source } = finding;
  switch (source?.type) {
    case 'volume': {
      const name = formatVolumeName(source.volume);
      return (
        <>
          {name !== finding.title && <SectionHeader title={name} />}
          <Card>
            <VolumeDetails feature={source.volume} />
          </Card>
        </>
      );
    }
    case 'airport':
      return (
        <Card>
          <AirportDetails airport={source.airport} />
        </Card>
      );
    case 'obstruction':
      return (
        <Card>
          <ObstructionDetails obstruction={source.obstruction} />
        </Card>
      );
    case 'notices':
      return <NoticeList notices={source.notices} />;
    case 'weatherAlert':
      return <AlertText alert={source.alert} />;
    case undefined:
      return <WeatherDetails finding={finding} input={input} />;
  }
}
