import type { ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { CaptureHandle } from '@/client/share/capture-handle';

/**
 * A square view whose content can be exported. Android copies the view's rectangle from the window,
 * so during a capture it must be fully on screen, and nothing may cover it or round its corners.
 */
export interface CaptureViewProps {
  ref?: Ref<CaptureHandle>;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}
