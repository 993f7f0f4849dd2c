import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors } from '@/src/theme/colors';
import { radii, sizes } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { INPUT_APPEARANCE } from './TextField';

interface SearchFieldProps {
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <TextInput
        {...INPUT_APPEARANCE}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.searchIcon}>
        <Icon name="search" tone="secondary" size={20} />
      </View>
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton icon="close" tone="secondary" label="Clear search" onPress={() => onChangeText('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    minHeight: sizes.touchTarget,
    paddingLeft: 40,
    paddingRight: sizes.touchTarget,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: textStyles.title.fontSize,
  },
  searchIcon: { position: 'absolute', left: 12, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
