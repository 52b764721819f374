import type { ReactElement } from 'react';

import type { DataStatus } from '@/client/strikes/strike-store';
import { useHome } from '@/components/app-context';
import type { MapMode } from '@/components/map/use-map-mode';
import { Spinner } from '@/components/ui/icon';
import type { Strike } from '@/domain/strikes/strike';

import { MessageChip } from './chip';
import { HomeChip } from './home-chip';
import { HotspotChip } from './hotspot-chip';
import { SharedStormChip } from './shared-storm-chip';

interface ModeChipProps {
  mode: MapMode;
  dataStatus: DataStatus;
  onSelectStrike: (strike: Strike) => void;
}

export function ModeChip({ mode, dataStatus, onSelectStrike }: ModeChipProps): ReactElement | null {
  const home = useHome();
  switch (mode.type) {
    case 'home':
      return home && <HomeChip home={home} dataStatus={dataStatus} onSelectStrike={onSelectStrike} />;
    case 'searching':
      return (
        <MessageChip
          icon={<Spinner color="bolt" />}
          title="Listening for storms…"
          detail="Waiting for the first strikes"
        />
      );
    case 'hotspot':
      return <HotspotChip hotspot={mode.hotspot} rank={mode.previousHotspots.length + 1} />;
    case 'shared':
      return <SharedStormChip mode={mode} dataStatus={dataStatus} />;
  }
}
