import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { useHasLargeText } from './large-text';
import { TextField } from './text-field';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChangeText, autoFocus }: SearchFieldProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.field}>
      <TextField
        label={label}
        isLabelHidden
        placeholder={hasLargeText ? 'Search' : label}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        contentStyle={[styles.input, value !== '' && styles.filledInput]}
      />
      <View style={styles.searchIcon}>
        <Icon name="search-outline" size={18} color="secondaryText" />
      </View>
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close-circle"
            label="Clear search"
            variant="plain"
            onPress={() => onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { marginLeft: SPACE.xxl },
  filledInput: { marginRight: SPACE.xxl },
  searchIcon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: SPACE.xs },
});
