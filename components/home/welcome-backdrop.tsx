import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { findLoadedHotspot } from '@/client/strikes/strike-store';
import { useStores } from '@/components/app-context';
import { HeaderMap } from '@/components/map/header-map';
import { colors } from '@/components/theme';
import { EdgeFade } from '@/components/ui/edge-fade';
import type { Size } from '@/domain/geo/camera';

const STORM_ZOOM = 7.8;
const FADE_TO_HEIGHT_RATIO = 0.25;
const RING_RADII = [36, 84, 140, 204, 276];

function RingArtwork({ width, height }: Size): ReactElement {
  const center = { cx: width / 2, cy: height * 0.56 };
  return (
    <Svg width={width} height={height} aria-hidden style={StyleSheet.absoluteFill}>
      {RING_RADII.map((radius, index) => (
        <Circle
          key={radius}
          {...center}
          r={radius}
          fill={colors.accent}
          fillOpacity={0.025}
          stroke={colors.accent}
          strokeOpacity={0.5 / (index + 1)}
        />
      ))}
      <Circle {...center} r={7} fill={colors.accent} stroke={colors.white} strokeWidth={2} />
    </Svg>
  );
}

/** The most active storm on Earth, live. Until there is one it shows only rings, never invented strikes. */
export function WelcomeBackdrop({ size }: { size: Size }): ReactElement {
  const { strikeStore } = useStores();
  const [hotspot, setHotspot] = useState(() => findLoadedHotspot(strikeStore.getState()));

  useEffect(() => {
    if (hotspot) return;
    return strikeStore.subscribe((state) => setHotspot(findLoadedHotspot(state)));
  }, [hotspot, strikeStore]);

  return (
    <>
      <RingArtwork {...size} />
      <EdgeFade edge="bottom" height={size.height * FADE_TO_HEIGHT_RATIO} />
      {hotspot && (
        <Animated.View entering={FadeIn} style={StyleSheet.absoluteFill}>
          <HeaderMap
            initialCamera={{ ...hotspot, zoom: STORM_ZOOM }}
            size={size}
            summary="Live map of the most active storm on Earth"
          />
        </Animated.View>
      )}
      <EdgeFade edge="top" height={size.height * FADE_TO_HEIGHT_RATIO} />
    </>
  );
}
