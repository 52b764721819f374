import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import type { MapCamera } from '@/components/map/use-map-camera';
import { colors, radii, shadows, spacing } from '@/components/theme';
import { createViewport, projectPosition, unprojectPoint } from '@/domain/geo/camera';
import type { Position } from '@/domain/geo/position';

/** The touch target. The pin's tip is at the middle of its bottom edge. */
const PIN_SIZE = 56;
const PIN_OUTLINE = 'M28 56C22 48 11 39 11 29a17 17 0 0 1 34 0c0 10-11 19-17 27Z';

interface DraggablePinProps {
  camera: MapCamera;
  position: Position;
  onDrop: (position: Position) => void;
}

export function DraggablePin({ camera, position, onDrop }: DraggablePinProps): ReactElement {
  const { liveCamera, size } = camera;
  const { lat, lon } = position;
  const livePosition = useSharedValue({ lat, lon });
  useEffect(() => livePosition.set({ lat, lon }), [livePosition, lat, lon]);

  const dragGesture = Gesture.Pan()
    .minDistance(0)
    .onChange(({ changeX, changeY }) => {
      const viewport = createViewport(liveCamera.get(), size);
      const { x, y } = projectPosition(viewport, livePosition.get());
      livePosition.set(unprojectPoint(viewport, { x: x + changeX, y: y + changeY }));
    })
    .onEnd(() => scheduleOnRN(onDrop, livePosition.get()));

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = projectPosition(createViewport(liveCamera.get(), size), livePosition.get());
    return { transform: [{ translateX: x - PIN_SIZE / 2 }, { translateY: y - PIN_SIZE }] };
  });

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View accessible role="img" aria-label="Home pin" style={[styles.pin, positionStyle]}>
        <View style={styles.glow} />
        <Svg width={PIN_SIZE} height={PIN_SIZE}>
          <Path d={PIN_OUTLINE} fill={colors.accent} />
          <Circle cx={28} cy={29} r={6} fill={colors.onAccent} />
        </Svg>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute', left: 0, top: 0, alignItems: 'center' },
  glow: {
    position: 'absolute',
    bottom: 0,
    width: spacing.xxs,
    height: spacing.xxs,
    borderRadius: radii.round,
    boxShadow: shadows.pinGlow,
  },
});
