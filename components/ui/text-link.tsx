import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/components/app-context';
import { spacing } from '@/components/theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** A data provider's credit, which opens its website. */
export function TextLink({ label, url }: { label: string; url: string }): ReactElement {
  const { systemLinks } = useServices();
  return (
    <Touchable role="link" onPress={() => systemLinks.openUrl(url)} style={styles.link}>
      <Text variant="footnote" color="textMuted">
        {label}
      </Text>
      <Icon glyph={ArrowUpRight} color="textMuted" size={spacing.md} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xxs },
});
