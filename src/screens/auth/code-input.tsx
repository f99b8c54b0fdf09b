import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@tonelle/engine/schemas/api';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '../../components/ui/text';
import { createThemedStyles } from '../../components/ui/theme';
import { RADIUS, SPACE } from '../../constants/tokens';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** Six boxes drawn under one text input, so that paste and one-time-code autofill work. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.box, hasError && styles.invalidBox, index === code.length && styles.activeBox]}
          >
            <Text variant="label" maxFontSizeMultiplier={1.3} style={styles.digit}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Six-digit code"
        value={code}
        onChangeText={(text) => onChange(normalizeSignInCode(text).slice(-SIGN_IN_CODE_LENGTH))}
        autoFocus
        autoComplete="one-time-code"
        caretHidden
        keyboardAppearance="dark"
        keyboardType="number-pad"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  boxes: { flexDirection: 'row', gap: SPACE.sm },
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    borderColor: palette.border,
    backgroundColor: palette.input,
  },
  activeBox: { borderColor: palette.brand },
  invalidBox: { borderColor: palette.danger },
  digit: { fontSize: 24, lineHeight: 30 },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: palette.input },
}));
