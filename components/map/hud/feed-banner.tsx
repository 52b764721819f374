import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { StrikeState } from '@/client/strikes/strike-store';
import { useStores } from '@/components/app-context';
import { Banner } from '@/components/ui/banner';
import { formatAge } from '@/domain/format/time';

function describeOutage({ feedStatus, lastLiveMs, sampledScene }: StrikeState): string | null {
  if (feedStatus !== 'reconnecting') return null;
  if (lastLiveMs === null) return 'New strikes can’t be shown right now';
  return `Last update ${formatAge(sampledScene.nowMs - lastLiveMs)}`;
}

export function FeedBanner(): ReactElement | null {
  const outageDescription = useStore(useStores().strikeStore, describeOutage);
  if (outageDescription === null) return null;
  return <Banner glyph={WifiOff} title="Live feed reconnecting…" detail={outageDescription} />;
}
