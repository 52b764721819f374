import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/components/app-context';
import { colors, sizes, spacing } from '@/components/theme';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { FIXED_LAYOUT_TEXT_SCALE, Text } from '@/components/ui/text';
import type { Position } from '@/domain/geo/position';
import { SECOND_MS } from '@/domain/time';

import type { MapCamera } from './use-map-camera';

const LOAD_TIMEOUT_MS = 8 * SECOND_MS;

interface MapSurfaceProps {
  camera: MapCamera;
  /** What a screen reader says for the whole map. */
  summary: string;
  logoInset?: number;
  /** Without it the map is a picture that cannot be panned. */
  onPress?: (position: Position) => void;
  /** Drawn above the base map. */
  children: ReactNode;
}

/** The base map, which stays dark until its tiles load, so that the layers above it work without them. */
export function MapSurface({
  camera,
  summary,
  logoInset = 0,
  onPress,
  children,
}: MapSurfaceProps): ReactElement {
  const { BaseMap } = useServices();
  const { size, initialCamera, liveCamera, setBaseMap, setIdleCamera } = camera;
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (isLoaded) return;
    const timer = setTimeout(() => setHasTimedOut(true), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <View accessible role="img" aria-label={summary} style={StyleSheet.absoluteFill}>
        <BaseMap
          ref={setBaseMap}
          size={size}
          initialCamera={initialCamera}
          liveCamera={liveCamera}
          logoInset={logoInset}
          isInteractive={onPress !== undefined}
          onCameraIdle={setIdleCamera}
          onPress={(position) => onPress?.(position)}
          onLoaded={() => setIsLoaded(true)}
        />
      </View>
      {!isLoaded && (
        <View style={[styles.cover, { paddingBottom: logoInset + spacing.sm }]}>
          {hasTimedOut && (
            <Row gap="xs">
              <Icon glyph={MapPinOff} size={sizes.iconSmall} />
              <Text
                variant="footnoteStrong"
                color="textSecondary"
                maxFontSizeMultiplier={FIXED_LAYOUT_TEXT_SCALE}
              >
                Map couldn’t load
              </Text>
            </Row>
          )}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
});
