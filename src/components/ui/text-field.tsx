import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { RADIUS, SPACE } from '../../constants/tokens';
import { ErrorText } from './error-text';
import { Text } from './text';
import { createThemedStyles, useIsDark, usePalette } from './theme';

interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'mode' | 'theme'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string | null;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const isDark = useIsDark();
  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="smallLabel">{label}</Text>}
      <TextInput
        mode="outlined"
        aria-label={label}
        error={Boolean(error)}
        outlineColor={palette.border}
        outlineStyle={styles.outline}
        placeholderTextColor={palette.secondaryText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        style={[styles.input, style]}
        {...inputProps}
      />
      {error ? <ErrorText message={error} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: { gap: SPACE.sm - 2 },
  input: { fontSize: 16, backgroundColor: palette.input },
  outline: { borderRadius: RADIUS.md },
}));
