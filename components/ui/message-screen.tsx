import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii, sizes, spacing } from '@/components/theme';

import { Icon } from './icon';
import { Column } from './stack';
import { surfaces } from './surfaces';
import { Text } from './text';
import { useScreenPadding } from './use-screen-padding';

interface MessageScreenProps {
  glyph: LucideIcon;
  title: string;
  message: string;
  /** The buttons. */
  children: ReactNode;
}

/** A whole screen that explains why there is nothing to show. */
export function MessageScreen({ glyph, title, message, children }: MessageScreenProps): ReactElement {
  const screenPadding = useScreenPadding();
  return (
    <View style={surfaces.screen}>
      <ScrollView contentContainerStyle={[styles.content, screenPadding]}>
        <Column gap="md" style={styles.message}>
          <View style={[styles.ring, styles.outerRing]}>
            <View style={styles.ring}>
              <View style={[styles.ring, styles.disc]}>
                <Icon glyph={glyph} color="accent" size={sizes.iconHero} />
              </View>
            </View>
          </View>
          <Text variant="title" role="heading" isCentered>
            {title}
          </Text>
          <Text color="textSecondary" isCentered>
            {message}
          </Text>
        </Column>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.xxl },
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  ring: {
    padding: spacing.xl,
    borderRadius: radii.round,
    borderWidth: sizes.border,
    borderColor: applyOpacity(colors.accent, 0.24),
  },
  outerRing: { marginBottom: spacing.md, borderColor: applyOpacity(colors.accent, 0.1) },
  disc: { backgroundColor: colors.surface },
});
