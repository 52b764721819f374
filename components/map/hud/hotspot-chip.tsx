import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices, useStores } from '@/components/app-context';
import { sizes } from '@/components/theme';
import { BoltIcon } from '@/components/ui/bolt-icon';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { formatCount, formatStrikeCount, getStrikeNoun } from '@/domain/format/count';
import { countHotspotStrikes, type Hotspot } from '@/domain/strikes/hotspot';

import { Chip, ChipFigure, LiveBadge } from './chip';

/** `rank` is 1 for the most active storm. */
export function HotspotChip({ hotspot, rank }: { hotspot: Hotspot; rank: number }): ReactElement {
  const { cityIndex } = useServices();
  const scene = useStore(useStores().strikeStore, (state) => state.sampledScene);
  const placeName = useMemo(() => cityIndex.describePosition(hotspot), [cityIndex, hotspot]);
  const strikeCount = countHotspotStrikes(scene, hotspot);
  const title = rank === 1 ? 'Most active storm now' : `No. ${rank} storm now`;

  return (
    <Chip
      spokenLabel={`${title}: ${formatStrikeCount(strikeCount)} in 10 min. ${placeName}`}
      icon={<BoltIcon color="bolt" size={sizes.icon} />}
      footer={
        <Row gap="xs" isFlexible>
          <Icon glyph={MapPin} size={sizes.iconSmall} />
          <Text variant="captionStrong" color="textSecondary" numberOfLines={1}>
            {placeName}
          </Text>
        </Row>
      }
    >
      <Row gap="sm" isSpread>
        <Text variant="caption" color="textMuted">
          {title}
        </Text>
        <LiveBadge />
      </Row>
      <ChipFigure value={formatCount(strikeCount)} unit={`${getStrikeNoun(strikeCount)} in 10\u00A0min`} />
    </Chip>
  );
}
