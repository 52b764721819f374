import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from 'react-native';

import type { Size } from '@/domain/geo/camera';

interface MeasuredViewProps {
  style?: StyleProp<ViewStyle>;
  children: (size: Size) => ReactNode;
}

/** Renders its children once its size is known. */
export function MeasuredView({ style, children }: MeasuredViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    const hasChanged = width !== size?.width || height !== size.height;
    // A view in a hidden screen can report a size of zero.
    if (hasChanged && width > 0) setSize({ width, height });
  }

  return (
    <View style={style} onLayout={handleLayout}>
      {size && children(size)}
    </View>
  );
}
