import type { ReactElement } from 'react';
import { Image } from 'react-native';

import mark from '@/assets/brand/mark.png';

export function Logo({ size }: { size: number }): ReactElement {
  return <Image source={mark} aria-hidden style={{ width: size, height: size }} />;
}
