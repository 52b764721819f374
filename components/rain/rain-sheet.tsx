import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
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
import { formatAge } from '@/domain/format/time';
import { roundPosition, type Position } from '@/domain/geo/position';
import { MINUTE_MS } from '@/domain/time';
import { RAIN_CACHE_TIME_MS, RAIN_GRID_DEG, type RainForecast, type RainMinute } from '@/domain/weather/rain';
import { getRemainingMinutes, summarizeRain } from '@/domain/weather/rain-summary';

import { RainChart } from './rain-chart';
import { describeRain, describeRainFailure, describeRainMinute } from './rain-texts';

/** `firstMinute` is absent while the forecast loads. */
function ForecastFooter({ firstMinute, nowMs }: { firstMinute?: RainMinute; nowMs: number }): ReactElement {
  return (
    <Row gap="sm" isSpread>
      {firstMinute ? (
        <Text variant="footnote" color="textMuted">
          Updated {formatAge(nowMs - Date.parse(firstMinute.time))}
        </Text>
      ) : (
        <Spinner />
      )}
      <TextLink label="Forecast by Pirate Weather" url="https://pirateweather.net/" />
    </Row>
  );
}

/** The forecast is requested only while the sheet is open, and only for a rounded position. */
function useRainForecast(home: Position | null): UseQueryResult<RainForecast> {
  const { rainSource } = useServices();
  const position = home && roundPosition(home, RAIN_GRID_DEG);
  return useQuery({
    queryKey: ['rain', position],
    queryFn: position ? () => rainSource.fetchRainForecast(position) : skipToken,
    staleTime: RAIN_CACHE_TIME_MS,
    gcTime: RAIN_CACHE_TIME_MS,
    refetchInterval: RAIN_CACHE_TIME_MS,
  });
}

export function RainSheet({ onClose }: { onClose: () => void }): ReactElement {
  const home = useHome();
  const nowMs = useNowMs(MINUTE_MS);
  const { data: forecast, error, isFetching, isStale, refetch } = useRainForecast(home);
  const [touchedMinute, setTouchedMinute] = useState<RainMinute>();
  // An outdated forecast is hidden while its replacement loads or has failed.
  const isOutdated = isStale && (isFetching || error !== null);
  const minutes = forecast?.status === 'available' && !isOutdated ? forecast.minutes : [];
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
      <Sheet
        {...sheetProps}
        title={title}
        subtitle={touchedMinute ? describeRainMinute(touchedMinute) : detail}
      >
        <Column>
          <RainChart
            minutes={getRemainingMinutes(minutes, nowMs)}
            touchedMinute={touchedMinute}
            onTouch={setTouchedMinute}
          />
          <ForecastFooter firstMinute={minutes[0]} nowMs={nowMs} />
        </Column>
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
