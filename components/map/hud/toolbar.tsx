import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Droplet from 'lucide-react-native/icons/droplet';
import Layers from 'lucide-react-native/icons/layers';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/components/theme';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { surfaces } from '@/components/ui/surfaces';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

import { BoltButton } from './bolt-button';

export type ToolbarSheetName = 'rain' | 'layers' | 'share';

function ToolbarButton({
  glyph,
  label,
  onPress,
}: {
  glyph: LucideIcon;
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Icon glyph={glyph} size={sizes.iconLarge} />
      <Text variant="footnote" color="textSecondary" maxFontSizeMultiplier={1}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ToolbarProps {
  onOpenSheet: (name: ToolbarSheetName) => void;
  onPressBolt: () => void;
}

export function Toolbar({ onOpenSheet, onPressBolt }: ToolbarProps): ReactElement {
  return (
    <Row style={styles.toolbar}>
      <View style={[surfaces.panel, styles.background]} />
      <ToolbarButton glyph={Droplet} label="Rain" onPress={() => onOpenSheet('rain')} />
      <ToolbarButton glyph={Layers} label="Layers" onPress={() => onOpenSheet('layers')} />
      <BoltButton onPress={onPressBolt} />
      <ToolbarButton glyph={Share} label="Share" onPress={() => onOpenSheet('share')} />
      <ToolbarButton glyph={Settings} label="Settings" onPress={() => router.navigate('/settings')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The row is as tall as the bolt button, because Android delivers no touch outside a parent's bounds.
  toolbar: { alignItems: 'flex-end', paddingHorizontal: spacing.sm, pointerEvents: 'box-none' },
  background: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: sizes.toolbar,
    borderRadius: radii.round,
  },
  button: { flex: 1, height: sizes.toolbar, alignItems: 'center', gap: spacing.xxs },
});
