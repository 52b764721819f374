import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, warningColors } from '@/components/theme';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { Warning } from '@/domain/warnings/warning';
import { splitWarningParagraphs } from '@/domain/warnings/warning-paragraphs';

/** What to do, with its first sentence in bold. */
export function WarningInstruction({ warning }: { warning: Warning }): ReactElement {
  const firstSentenceLength = warning.instruction.search(/[.!](\s|$)/) + 1;
  return (
    <View style={[styles.instruction, { backgroundColor: warningColors[warning.event].surface }]}>
      <Text>
        <Text variant="bodyStrong">{warning.instruction.slice(0, firstSentenceLength)}</Text>
        {warning.instruction.slice(firstSentenceLength)}
      </Text>
    </View>
  );
}

export function WarningDescription({ warning }: { warning: Warning }): ReactElement {
  return (
    <Column gap="md">
      {splitWarningParagraphs(warning.description).map((paragraph, index) => (
        <Text key={index} color="textSecondary" selectable>
          {paragraph.label && <Text variant="bodyStrong">{`${paragraph.label}: `}</Text>}
          {paragraph.text}
        </Text>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  instruction: { padding: spacing.lg, borderRadius: radii.card },
});
