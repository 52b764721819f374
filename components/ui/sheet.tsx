import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, use, useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { colors, radii, spacing } from '@/components/theme';

import { IconButton } from './button';
import { Column, Row } from './stack';
import { surfaces } from './surfaces';
import { Text } from './text';
import { useBackButton } from './use-back-button';
import { useScreenPadding } from './use-screen-padding';

/** Receives the distance from the top of the screen to the sheet, as the sheet moves. */
export const SheetTopContext = createContext<SharedValue<number> | undefined>(undefined);

/** Only a vertical drag moves the sheet. On Android it would otherwise take the touches of a slider. */
const DRAG_THRESHOLDS_DP: [number, number] = [-10, 10];

interface SheetProps {
  title: string;
  /** A small line above the title. */
  overline?: string;
  subtitle?: string;
  /** A modal sheet dims the screen. Behind any other, the map stays usable. */
  isModal?: boolean;
  /** Keeps the sheet still: it cannot be dragged, scrolled or closed by a tap outside. */
  isLocked?: boolean;
  /** Called after the closing animation. The parent then unmounts the sheet. */
  onClose: () => void;
  children: ReactNode;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, surfaces.sheet]} />;
}

function SheetHandle(): ReactElement {
  return <View style={styles.handle} />;
}

/** Opens when it is mounted, at the height of its content. */
export function Sheet({
  title,
  overline,
  subtitle,
  isModal,
  isLocked,
  onClose,
  children,
}: SheetProps): ReactElement {
  const sheetRef = useRef<BottomSheet>(null);
  const sheetTop = use(SheetTopContext);
  const { paddingTop, paddingBottom } = useScreenPadding();
  const closeSheet = useCallback(() => sheetRef.current?.close(), []);
  useBackButton(closeSheet);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        pressBehavior={isLocked ? 'none' : 'close'}
        accessibilityLabel="Dismiss"
        style={[props.style, styles.backdrop]}
      />
    ),
    [isLocked],
  );

  return (
    <BottomSheet
      ref={sheetRef}
      // By default the sheet is one accessibility element, which hides its content from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={paddingTop}
      animatedPosition={sheetTop}
      // Changing enableContentPanningGesture instead would remount the content.
      enablePanDownToClose={!isLocked}
      enableOverDrag={!isLocked}
      activeOffsetY={DRAG_THRESHOLDS_DP}
      backdropComponent={isModal ? renderBackdrop : undefined}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onClose={onClose}
    >
      <BottomSheetScrollView scrollEnabled={!isLocked}>
        <Column gap="lg" onAccessibilityEscape={closeSheet} style={[styles.content, { paddingBottom }]}>
          <Column gap="xxs">
            <Row gap="md">
              <Column isFlexible>
                {overline && (
                  <Text variant="caption" color="textMuted">
                    {overline}
                  </Text>
                )}
                <Text variant="heading" role="heading">
                  {title}
                </Text>
              </Column>
              <IconButton label="Close" glyph={X} onPress={closeSheet} />
            </Row>
            {subtitle && <Text color="textSecondary">{subtitle}</Text>}
          </Column>
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.scrim },
  handle: {
    alignSelf: 'center',
    width: spacing.xxxl,
    height: spacing.xs,
    marginVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.control,
  },
  content: { paddingHorizontal: spacing.xl },
});
