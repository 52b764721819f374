import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { EdgeFade } from './edge-fade';
import { SheetTopContext } from './sheet';
import { useScreenPadding } from './use-screen-padding';

interface SheetAvoidingViewProps {
  height: number;
  /** The height in the view, from 0 at the top to 1 at the bottom, that must stay visible above the sheet. */
  focusFraction?: number;
  /** Stays in position, above the children and below the sheet. */
  fixedContent: ReactNode;
  sheet: ReactNode;
  isSheetModal: boolean;
  children: ReactNode;
}

/** Slides its children up as the sheet rises. A map can thus stay in sight without moving its camera. */
export function SheetAvoidingView({
  height,
  focusFraction = 0.5,
  fixedContent,
  sheet,
  isSheetModal,
  children,
}: SheetAvoidingViewProps): ReactElement {
  const { paddingTop } = useScreenPadding();
  const sheetTop = useSharedValue(height);
  const targetFraction = sheet ? focusFraction : 0;
  const shiftFraction = useDerivedValue(() => withTiming(targetFraction));
  const shiftStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.min(0, sheetTop.get() - height) * shiftFraction.get() }],
  }));
  return (
    <>
      <Animated.View aria-hidden={isSheetModal} style={[StyleSheet.absoluteFill, shiftStyle]}>
        {children}
      </Animated.View>
      <EdgeFade edge="top" height={paddingTop} />
      {fixedContent}
      <SheetTopContext value={sheetTop}>{sheet}</SheetTopContext>
    </>
  );
}
