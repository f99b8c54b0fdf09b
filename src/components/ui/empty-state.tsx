import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/tokens';
import { ArtFan, type ArtSet } from './art-fan';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Reveal } from './reveal';
import { Text } from './text';
import { createThemedStyles } from './theme';

interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isLoading?: boolean;
}

interface EmptyStateProps {
  /** Rendered materials, for a state that invites. */
  art?: ArtSet;
  /** A symbol, for an error or a search without results. */
  icon?: IconName;
  title: string;
  message: string;
  action?: Action;
  secondaryAction?: Action;
}

/** An empty, error or permission state that says what to do next. */
export function EmptyState({
  art,
  icon,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Reveal style={styles.state}>
      {art && <ArtFan art={art} />}
      {icon && (
        <View style={styles.outerRing}>
          <View style={styles.innerRing}>
            <Icon name={icon} size={32} color="brand" />
          </View>
        </View>
      )}
      <View style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </View>
      {action && (
        <View style={styles.actions}>
          <Button {...action} />
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </View>
      )}
    </Reveal>
  );
}

const useStyles = createThemedStyles((palette) => ({
  state: { flexGrow: 1, justifyContent: 'center', gap: SPACE.xxl, paddingVertical: SPACE.lg },
  outerRing: {
    alignSelf: 'center',
    padding: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: `${palette.accent}66`,
  },
  innerRing: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.brandTint,
  },
  text: { gap: SPACE.sm, paddingHorizontal: SPACE.sm },
  actions: { gap: SPACE.xs, paddingHorizontal: SPACE.md },
}));
