import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors, sizes, spacing, type ColorName } from '@/components/theme';

import { Icon } from './icon';
import { Column, Row } from './stack';
import { surfaces } from './surfaces';
import { Text } from './text';

/** Puts a divider above each child. */
export function DividedRows({ children }: { children: ReactNode }): ReactNode {
  return Children.map(children, (child) => child && <View style={surfaces.topDivider}>{child}</View>);
}

interface ListSectionProps {
  title?: string;
  /** For a section inside a sheet. */
  isRaised?: boolean;
  children: ReactNode;
}

/** A card with a divider between its children. */
export function ListSection({ title, isRaised, children }: ListSectionProps): ReactElement {
  return (
    <Column gap="sm">
      {title && (
        <Text variant="captionStrong" color="textMuted" role="heading" style={styles.sectionTitle}>
          {title}
        </Text>
      )}
      <View style={[surfaces.card, isRaised && styles.raised]}>
        <View style={styles.rows}>
          <DividedRows>{children}</DividedRows>
        </View>
      </View>
    </Column>
  );
}

export interface ListRowProps {
  glyph: LucideIcon;
  title: string;
  detail?: ReactNode;
  /** Of the icon and the title. */
  color?: ColorName;
  /** A small element that stays at the end of the row. */
  accessory?: ReactNode;
  /** A wide control, which moves below the title when both do not fit. */
  children?: ReactNode;
}

export function ListRow({ glyph, title, detail, color, accessory, children }: ListRowProps): ReactElement {
  return (
    <Row gap="md" style={styles.row}>
      <Icon glyph={glyph} color={color} />
      <Row isFlexible isSpread style={styles.wrappingContent}>
        <Column style={styles.labels}>
          <Text color={color}>{title}</Text>
          {detail && (
            <Text variant="caption" color="textMuted">
              {detail}
            </Text>
          )}
        </Column>
        {children}
      </Row>
      {accessory}
    </Row>
  );
}

interface PressableRowProps extends ListRowProps, Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  onPress: () => void;
  isDisabled?: boolean;
}

export function PressableRow({
  onPress,
  isDisabled,
  role = 'button',
  'aria-checked': isChecked,
  ...rowProps
}: PressableRowProps): ReactElement {
  return (
    <TouchableRipple
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      rippleColor={colors.hairline}
      underlayColor={colors.hairline}
      onPress={onPress}
    >
      <ListRow {...rowProps} />
    </TouchableRipple>
  );
}

/** A row that opens another screen. */
export function NavigationRow(props: PressableRowProps): ReactElement {
  return <PressableRow accessory={<Icon glyph={ChevronRight} color="textMuted" />} {...props} />;
}

/** A paragraph in a section. */
export function ListNote({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="caption" color="textMuted" style={styles.note}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingHorizontal: spacing.lg },
  raised: { backgroundColor: colors.raised },
  // Moves the first child's divider out of the card.
  rows: { marginTop: -sizes.border },
  row: { minHeight: sizes.row, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  wrappingContent: { flexWrap: 'wrap', columnGap: spacing.sm },
  labels: { flexShrink: 1, paddingVertical: spacing.xs },
  note: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
