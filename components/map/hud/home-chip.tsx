import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { DataStatus } from '@/client/strikes/strike-store';
import { useSettings, useStores } from '@/components/app-context';
import { Icon, Spinner } from '@/components/ui/icon';
import { getCompassPoint } from '@/domain/format/direction';
import { formatDistance, formatWholeDistance } from '@/domain/format/distance';
import { formatAge } from '@/domain/format/time';
import type { Position } from '@/domain/geo/position';
import type { Units } from '@/domain/settings';
import { findApproachBearingDeg } from '@/domain/strikes/approach';
import { NEARBY_RADIUS_KM, summarizeNearbyActivity } from '@/domain/strikes/nearby-activity';
import type { RelativeStrike, Strike } from '@/domain/strikes/strike';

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

interface HomeChipProps {
  home: Position;
  dataStatus: DataStatus;
  onSelectStrike: (strike: Strike) => void;
}

/** The nearest strike or, without one, the reason. Missing data must never look like a calm sky. */
export function HomeChip({ home, dataStatus, onSelectStrike }: HomeChipProps): ReactElement | null {
  const { units } = useSettings().settings;
  const scene = useStore(useStores().strikeStore, (state) => state.sampledScene);
  const activity = summarizeNearbyActivity(scene, home);

  if (activity.status === 'active') {
    return (
      <NearestStrikeChip
        nearest={activity.nearest}
        nextThunderTimeMs={activity.nextThunderTimeMs}
        approachBearingDeg={findApproachBearingDeg(scene, home)}
        isDataIncomplete={dataStatus === 'incomplete'}
        nowMs={scene.nowMs}
        onPress={() => onSelectStrike(activity.nearest.strike)}
      />
    );
  }
  switch (dataStatus) {
    case 'loading':
      return (
        <MessageChip icon={<Spinner />} title="Loading strikes…" detail="Catching up on the last hour" />
      );
    case 'unreachable':
      // FeedBanner explains this state.
      return null;
    case 'incomplete':
      return (
        <MessageChip
          icon={<Icon glyph={CircleDashed} />}
          title="Strike data incomplete"
          detail="Some recent strikes may be missing"
        />
      );
    case 'complete':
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
}
