import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { catchNotConfigured } from '@/client/backend-error';
import { useHome, useNowMs, useServices, useStores } from '@/components/app-context';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { compareWarningSeverity, doesWarningCoverPosition } from '@/domain/warnings/coverage';
import { areWarningsAvailableAt } from '@/domain/warnings/covered-location';
import { isWarningExpired, type Warning, type WarningList } from '@/domain/warnings/warning';

const REFRESH_INTERVAL_MS = MINUTE_MS;
const MAX_LIST_AGE_MS = 3 * MINUTE_MS;

/** The national list. It is null without a US home, and if the backend has no alert source. */
export function useWarningList(): UseQueryResult<WarningList | null> {
  const { warningSource } = useServices();
  const home = useHome();
  const hasUsHome = useMemo(() => home !== null && areWarningsAvailableAt(home), [home]);
  return useQuery({
    queryKey: ['warnings', hasUsHome],
    queryFn: () => (hasUsHome ? catchNotConfigured(warningSource.fetchWarnings()) : null),
    refetchInterval: REFRESH_INTERVAL_MS,
    staleTime: 5 * SECOND_MS,
  });
}

/** Every warning in effect, most severe first. */
export function useActiveWarnings(): Warning[] {
  const warnings = useWarningList().data?.warnings;
  // Warnings end on whole minutes.
  const nowMs = useNowMs(MINUTE_MS);
  return useMemo(
    () =>
      (warnings ?? []).filter((warning) => !isWarningExpired(warning, nowMs)).sort(compareWarningSeverity),
    [warnings, nowMs],
  );
}

/** The warnings in effect for home or for the location that the subscription covers, most severe first. */
export function useLocalWarnings(): Warning[] {
  const home = useHome();
  const status = useStore(useStores().subscriptionStore, (state) => state.status);
  const positions = [home, status.type === 'on' ? status.coveredLocation.position : null];
  return useActiveWarnings().filter((warning) =>
    positions.some((position) => position && doesWarningCoverPosition(warning, position)),
  );
}

export function useIsWarningListOutOfDate(): boolean {
  const { data: list, errorUpdateCount } = useWarningList();
  return useStore(useStores().strikeStore, ({ sampledScene }) => {
    if (list === undefined) return errorUpdateCount > 0;
    return list !== null && sampledScene.nowMs - (list.lastSuccessfulPollMs ?? 0) > MAX_LIST_AGE_MS;
  });
}
