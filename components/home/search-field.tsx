import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, sizes, spacing, typography } from '@/components/theme';
import { Icon } from '@/components/ui/icon';
import { navigateBack } from '@/components/ui/navigation';
import { Row } from '@/components/ui/stack';
import { FIXED_LAYOUT_TEXT_SCALE } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'onFocus' | 'onSubmitEditing'> {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({ query, onChangeQuery, ...inputProps }: SearchFieldProps): ReactElement {
  return (
    <Row style={styles.field}>
      <Touchable aria-label="Back" onPress={navigateBack} style={styles.button}>
        <Icon glyph={ArrowLeft} color="text" />
      </Touchable>
      <TextInput
        {...inputProps}
        aria-label="Search for a place"
        placeholder="Town, city or address"
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        value={query}
        onChangeText={onChangeQuery}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={FIXED_LAYOUT_TEXT_SCALE}
        autoCorrect={false}
        autoCapitalize="words"
        enterKeyHint="search"
        keyboardAppearance="dark"
        style={styles.input}
      />
      {query !== '' && (
        <Touchable aria-label="Clear search" onPress={() => onChangeQuery('')} style={styles.button}>
          <Icon glyph={X} color="textMuted" />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.xs },
  button: { alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    height: sizes.row + spacing.xs,
    padding: 0,
    color: colors.text,
    fontFamily: typography.lead.fontFamily,
    fontSize: typography.lead.fontSize,
  },
});
