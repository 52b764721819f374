import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHome, useStores } from '@/components/app-context';
import { spacing } from '@/components/theme';
import { EdgeFade } from '@/components/ui/edge-fade';
import type { Camera, Size } from '@/domain/geo/camera';
import type { Warning } from '@/domain/warnings/warning';

import { MapCredits, STRIKE_CREDIT } from './map-credits';
import { MapSurface } from './map-surface';
import { MapOverlay } from './overlay/map-overlay';
import { useMapCamera } from './use-map-camera';

const FADE_HEIGHT = 48;

interface HeaderMapProps {
  initialCamera: Camera;
  size: Size;
  summary: string;
  warnings?: Warning[];
}

/** A live map at the top of a scrolling screen, which fades into the content below it. */
export function HeaderMap({ initialCamera, size, summary, warnings }: HeaderMapProps): ReactElement {
  const { strikeStore } = useStores();
  const home = useHome();
  const camera = useMapCamera(initialCamera, size);
  return (
    <View style={styles.map}>
      <MapSurface camera={camera} summary={summary} logoInset={FADE_HEIGHT - spacing.lg}>
        <MapOverlay camera={camera} sceneStore={strikeStore} isLive observer={home} warnings={warnings} />
      </MapSurface>
      <EdgeFade edge="bottom" height={FADE_HEIGHT} />
      <MapCredits lines={[STRIKE_CREDIT]} style={styles.credit} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  credit: { position: 'absolute', right: spacing.lg, bottom: spacing.sm },
});
