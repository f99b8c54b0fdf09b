import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/tokens';
import { Reveal } from './ui/reveal';
import { Text } from './ui/text';

interface StepHeadingProps {
  overline?: string;
  title: ReactNode;
  message?: string;
}

/** The question or statement that opens one step of sign-in, onboarding or the scan. */
export function StepHeading({ overline, title, message }: StepHeadingProps): ReactNode {
  return (
    <Reveal style={styles.heading}>
      {overline ? (
        <Text variant="overline" color="brand">
          {overline}
        </Text>
      ) : null}
      <Text role="heading" variant="title">
        {title}
      </Text>
      {message ? <Text color="secondaryText">{message}</Text> : null}
    </Reveal>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACE.sm - 2, marginBottom: SPACE.sm } });
