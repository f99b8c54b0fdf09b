import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorText } from '../../components/ui/error-text';
import { Text } from '../../components/ui/text';
import { SPACE } from '../../constants/tokens';

interface FormSectionProps {
  title: string;
  error?: string;
  children: ReactNode;
}

export function FormSection({ title, error, children }: FormSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      {children}
      {error !== undefined && <ErrorText message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.sm } });
