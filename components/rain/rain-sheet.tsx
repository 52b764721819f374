import { skipToken, useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactElement } from 'react';

import { useHome, useNowMs, useServices } from '@/components/app-context';
import { SetHomePrompt } from '@/components/home/set-home-prompt';
import { Button } from '@/components/ui/button';
import { Spinner } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { formatAge, formatClockTime } from '@/domain/format/time';
import { roundPosition } from '@/domain/geo/position';
import { MINUTE_MS } from '@/domain/time';
import { RAIN_CACHE_TIME_MS, RAIN_GRID_DEG, type RainMinute } from '@/domain/weather/rain';
import { getRemainingMinutes, summarizeRain } from '@/domain/weather/rain-summary';

import { RainChart } from './rain-chart';
import { describeRain, describeRainFailure, formatIntensity } from './rain-texts';

interface ForecastProps {
  /** Empty while loading. */
  minutes: RainMinute[];
  detail: string;
  nowMs: number;
}

function Forecast({ minutes, detail, nowMs }: ForecastProps): ReactElement {
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const remainingMinutes = getRemainingMinutes(minutes, nowMs);
  const touched = touchedIndex === null ? undefined : remainingMinutes[touchedIndex];
  return (
    <Column>
      <Text color={touched ? 'text' : 'textSecondary'}>
        {touched
          ? `${formatIntensity(touched.intensityMmH)} at ${formatClockTime(Date.parse(touched.time))}`
          : detail}
      </Text>
      <RainChart minutes={remainingMinutes} touchedIndex={touchedIndex} onTouch={setTouchedIndex} />
      <Row gap="sm" isSpread>
        {minutes[0] ? (
          <Text variant="footnote" color="textMuted">
            Updated {formatAge(nowMs - Date.parse(minutes[0].time))}
          </Text>
        ) : (
          <Spinner />
        )}
        <TextLink label="Forecast by Pirate Weather" url="https://pirateweather.net/" />
      </Row>
    </Column>
  );
}

/** The forecast is requested only while this sheet is open, and only for a rounded position. */
export function RainSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { rainSource } = useServices();
  const home = useHome();
  const nowMs = useNowMs(MINUTE_MS);
  const position = home && roundPosition(home, RAIN_GRID_DEG);
  const {
    data: forecast,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['rain', position],
    queryFn: position ? () => rainSource.fetchRainForecast(position) : skipToken,
    staleTime: RAIN_CACHE_TIME_MS,
    gcTime: RAIN_CACHE_TIME_MS,
    refetchInterval: RAIN_CACHE_TIME_MS,
  });
  const minutes = forecast?.status === 'available' ? forecast.minutes : [];
  const summary = summarizeRain(minutes, nowMs);
  const sheetProps = { overline: 'Next hour at home', onClose };

  if (!home) {
    return (
      <Sheet {...sheetProps} title="Rain forecast">
        <SetHomePrompt message="Set a home to see when rain will start and stop there." />
      </Sheet>
    );
  }
  if (summary || isFetching) {
    const { title, detail } = summary
      ? describeRain(summary)
      : { title: 'Checking for rain…', detail: 'Loading the forecast' };
    return (
      <Sheet {...sheetProps} title={title}>
        <Forecast minutes={minutes} detail={detail} nowMs={nowMs} />
      </Sheet>
    );
  }
  const { cause, canRetry } = describeRainFailure(error);
  return (
    <Sheet {...sheetProps} title="Not available here">
      <Notice glyph={CloudOff} message={cause} />
      {canRetry && (
        <Button variant="secondary" glyph={RotateCw} label="Try again" onPress={() => void refetch()} />
      )}
    </Sheet>
  );
}
