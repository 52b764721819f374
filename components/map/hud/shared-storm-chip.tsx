import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';

import type { MapMode } from '@/components/map/use-map-mode';
import type { MapScene } from '@/components/map/use-map-scene';
import { Icon, Spinner } from '@/components/ui/icon';
import { formatDateTime } from '@/domain/format/time';

import { MessageChip } from './chip';

const LIVE_DETAILS = {
  valid: 'Showing live strikes',
  expired: 'This link is over 24 hours old, so you’re seeing live strikes.',
  malformed: 'Part of this link is missing, so you’re seeing live strikes.',
};

interface SharedStormChipProps {
  mode: Extract<MapMode, { type: 'shared' }>;
  sceneStatus: MapScene['status'];
}

function describeSharedScene({ mode, sceneStatus }: SharedStormChipProps): string {
  if (mode.fixedTimeMs === null) return LIVE_DETAILS[mode.linkStatus];
  if (sceneStatus === 'failed') return 'Couldn’t load its strikes. Trying again…';
  return `As it was on ${formatDateTime(mode.fixedTimeMs)}`;
}

export function SharedStormChip(props: SharedStormChipProps): ReactElement {
  const isLoading = props.sceneStatus === 'loading' || props.sceneStatus === 'failed';
  return (
    <MessageChip
      icon={isLoading ? <Spinner /> : <Icon glyph={Link} color="accent" />}
      title="Viewing shared storm"
      detail={describeSharedScene(props)}
    />
  );
}
