import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { CARD_INSET, CARD_SHADOW, RADIUS } from '../../constants/tokens';
import { createThemedStyles } from './theme';
import { Touchable } from './touchable';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

interface PressableCardProps {
  label: string;
  role?: 'button' | 'link';
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function PressableCard({ style, ...touchableProps }: PressableCardProps): ReactNode {
  const styles = useStyles();
  return <Touchable style={[styles.card, style]} {...touchableProps} />;
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    padding: CARD_INSET,
    borderRadius: RADIUS.lg,
    backgroundColor: palette.card,
    boxShadow: CARD_SHADOW,
  },
}));
