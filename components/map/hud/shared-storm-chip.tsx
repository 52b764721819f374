import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';

import type { DataStatus } from '@/client/strikes/strike-store';
import type { MapMode } from '@/components/map/use-map-mode';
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
  dataStatus: DataStatus;
}

function describeSharedScene({ mode, dataStatus }: SharedStormChipProps): string {
  if (mode.fixedTimeMs === null) return LIVE_DETAILS[mode.linkStatus];
  if (dataStatus === 'unreachable') return 'Couldn’t load its strikes. Trying again…';
  const description = `As it was on ${formatDateTime(mode.fixedTimeMs)}`;
  return dataStatus === 'incomplete' ? `${description}. Strike data incomplete.` : description;
}

export function SharedStormChip(props: SharedStormChipProps): ReactElement {
  const isLoading = props.dataStatus === 'loading' || props.dataStatus === 'unreachable';
  return (
    <MessageChip
      icon={isLoading ? <Spinner /> : <Icon glyph={Link} color="accent" />}
      title="Viewing shared storm"
      detail={describeSharedScene(props)}
    />
  );
}
