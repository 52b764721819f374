import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { isUpToDate } from '@/client/strikes/strike-store';
import { useSettings, useStores } from '@/components/app-context';
import { Icon, Spinner } from '@/components/ui/icon';
import { getCompassPoint } from '@/domain/format/direction';
import { formatDistance, formatWholeDistance } from '@/domain/format/distance';
import { formatAge } from '@/domain/format/time';
import type { Position } from '@/domain/geo/position';
import type { Units } from '@/domain/settings';
import { findApproachBearingDeg } from '@/domain/strikes/approach';
import { hasDataGap, NEARBY_RADIUS_KM, summarizeNearbyActivity } from '@/domain/strikes/nearby-activity';
import type { RelativeStrike } from '@/domain/strikes/strike';

import { LiveBadge, MessageChip } from './chip';
import { NearestStrikeChip } from './nearest-strike-chip';

function describeOlderStrike(
  { strike, distanceKm, bearingDeg }: RelativeStrike,
  units: Units,
  nowMs: number,
): string {
  const direction = getCompassPoint(bearingDeg).abbreviation;
  return `Last: ${formatDistance(distanceKm, units)} ${direction}, ${formatAge(nowMs - strike.timeMs)}`;
}

/** The nearest strike or, without one, the reason. Missing data must never look like a calm sky. */
export function HomeChip({ home }: { home: Position }): ReactElement | null {
  const { strikeStore } = useStores();
  const { units } = useSettings().settings;
  const scene = useStore(strikeStore, (state) => state.sampledScene);
  const feedStatus = useStore(strikeStore, (state) => state.feedStatus);
  const historyStatus = useStore(strikeStore, (state) => state.historyStatus);

  const activity = summarizeNearbyActivity(scene, home);
  const isFeedUpToDate = isUpToDate({ feedStatus, historyStatus });
  const isDataIncomplete = isFeedUpToDate && (historyStatus === 'failed' || hasDataGap(scene));

  if (activity.status === 'active') {
    return (
      <NearestStrikeChip
        nearest={activity.nearest}
        nextThunderTimeMs={activity.nextThunderTimeMs}
        approachBearingDeg={findApproachBearingDeg(scene, home)}
        isDataIncomplete={isDataIncomplete}
        nowMs={scene.nowMs}
      />
    );
  }
  // FeedBanner takes the chip's place.
  if (feedStatus === 'reconnecting') return null;
  if (!isFeedUpToDate)
    return <MessageChip icon={<Spinner />} title="Loading strikes…" detail="Catching up on the last hour" />;
  if (isDataIncomplete) {
    return (
      <MessageChip
        icon={<Icon glyph={CircleDashed} />}
        title="Strike data incomplete"
        detail="Some recent strikes may be missing"
      />
    );
  }
  return (
    <MessageChip
      icon={<Icon glyph={ZapOff} />}
      title={`No strikes within ${formatWholeDistance(NEARBY_RADIUS_KM, units)}`}
      detail={
        activity.latestOlder
          ? describeOlderStrike(activity.latestOlder, units, scene.nowMs)
          : 'In the last 15 min'
      }
      badge={<LiveBadge />}
    />
  );
}
