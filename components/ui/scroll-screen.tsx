import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/components/theme';

import { IconButton } from './button';
import { navigateBack } from './navigation';
import { Column, Row } from './stack';
import { surfaces } from './surfaces';
import { Text } from './text';
import { useScreenPadding } from './use-screen-padding';

interface ScrollScreenProps {
  title: string;
  /** The open modal sheet, if any. */
  sheet?: ReactNode;
  children: ReactNode;
}

/** A screen with a back button, a title and scrolling content. */
export function ScrollScreen({ title, sheet, children }: ScrollScreenProps): ReactElement {
  const { paddingTop, paddingBottom } = useScreenPadding();
  return (
    <View style={surfaces.screen}>
      <Column isFlexible aria-hidden={Boolean(sheet)}>
        <Row gap="md" style={[styles.header, { paddingTop }]}>
          <IconButton label="Back" glyph={ArrowLeft} onPress={navigateBack} />
          <Text variant="title" role="heading">
            {title}
          </Text>
        </Row>
        <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>{children}</ScrollView>
      </Column>
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
});
