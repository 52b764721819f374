import type { ReactElement } from 'react';

import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { splitWarningParagraphs } from '@/domain/warnings/warning-paragraphs';

export function WarningText({ text }: { text: string }): ReactElement {
  return (
    <Column gap="md">
      {splitWarningParagraphs(text).map((paragraph, index) => (
        <Text key={index} color="textSecondary" selectable>
          {paragraph.label && <Text variant="bodyStrong">{`${paragraph.label}: `}</Text>}
          {paragraph.text}
        </Text>
      ))}
    </Column>
  );
}
