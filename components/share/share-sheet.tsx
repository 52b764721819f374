import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { CLIP_DURATION_MS, type CaptureHandle } from '@/client/share/capture-handle';
import { isExportInProgress } from '@/client/share/export-store';
import { createFixedSceneStore, createSceneState } from '@/client/strikes/scene-store';
import { useServices, useStores } from '@/components/app-context';
import type { Radar } from '@/components/layers/use-radar';
import { colors, radii, sizes, spacing } from '@/components/theme';
import { Sheet } from '@/components/ui/sheet';
import { FIXED_LAYOUT_TEXT_SCALE, MaxTextScaleContext } from '@/components/ui/text';
import { useScreenPadding } from '@/components/ui/use-screen-padding';
import type { Camera, Size } from '@/domain/geo/camera';
import type { Scene } from '@/domain/strikes/scene';

import { ExportScene } from './export-scene';
import { ShareActions } from './share-actions';

/** The frame's rounded corners must stay outside the recorded square. */
const FRAME_WIDTH = 6;
/** The height of everything else in the sheet. */
const RESERVED_HEIGHT = 216;

interface ShareSheetProps {
  camera: Camera;
  /** The instant at which the sheet opened. A clip replays the 15 s that lead up to it. */
  scene: Scene;
  radar: Radar['layer'];
  screenSize: Size;
  onClose: () => void;
}

export function ShareSheet({ camera, scene, radar, screenSize, onClose }: ShareSheetProps): ReactElement {
  const { CaptureView } = useServices();
  const { exportStore } = useStores();
  const { sharePicture, shareClip, shareLink, cancelExport } = exportStore.getState();
  const isExporting = useStore(exportStore, (state) => isExportInProgress(state.status));
  const { paddingTop, paddingBottom } = useScreenPadding();
  const captureRef = useRef<CaptureHandle>(null);
  const [sceneStore] = useState(() => createFixedSceneStore(scene));

  // An export is discarded when the sheet closes, or when a notification or link opens a screen above it.
  useFocusEffect(useCallback(() => cancelExport, [cancelExport]));

  // A capture needs the whole square on screen, so the sheet must not have to scroll.
  const availableHeight = screenSize.height - paddingTop - paddingBottom - RESERVED_HEIGHT;
  const sideLength =
    Math.floor(Math.min(screenSize.width - 2 * spacing.xl, availableHeight)) - 2 * FRAME_WIDTH;

  async function recordClip(handle: CaptureHandle): Promise<void> {
    const showTime = (nowMs: number): void => sceneStore.setState(createSceneState({ ...scene, nowMs }));
    await shareClip(handle, (elapsedMs) => showTime(scene.nowMs - CLIP_DURATION_MS + elapsedMs));
    showTime(scene.nowMs);
  }

  return (
    <MaxTextScaleContext value={FIXED_LAYOUT_TEXT_SCALE}>
      <Sheet title="Share this storm" isModal isLocked={isExporting} onClose={onClose}>
        <View style={styles.frame}>
          <CaptureView ref={captureRef} style={[styles.square, { width: sideLength, height: sideLength }]}>
            <ExportScene sideLength={sideLength} camera={camera} sceneStore={sceneStore} radar={radar} />
          </CaptureView>
        </View>
        <ShareActions
          onSharePicture={() => captureRef.current && void sharePicture(captureRef.current)}
          onShareClip={() => captureRef.current && void recordClip(captureRef.current)}
          onShareLink={() => void shareLink({ camera, timeMs: scene.nowMs })}
        />
      </Sheet>
    </MaxTextScaleContext>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    padding: FRAME_WIDTH - sizes.border,
    borderWidth: sizes.border,
    borderColor: colors.hairline,
    borderRadius: radii.card,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  square: { overflow: 'hidden', backgroundColor: colors.background },
});
