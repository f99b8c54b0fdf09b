import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../constants/tokens';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { RowDecoration } from './large-text';
import { Text } from './text';
import { usePalette } from './theme';
import { getToneTint, type Tone } from './tones';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  /** True for advice that is a fixed part of its page, which screen readers read in order instead of announcing. */
  isStatic?: boolean;
}

/** An inline message on a tinted background. */
export function Notice({
  message,
  title,
  tone = 'brand',
  icon = 'information-circle-outline',
  action,
  onDismiss,
  isStatic = false,
}: NoticeProps): ReactNode {
  const palette = usePalette();
  const spokenText = title ? `${title}. ${message}` : message;
  useAnnouncement(isStatic ? null : spokenText);
  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: getToneTint(palette, tone) },
        action && styles.noticeWithAction,
      ]}
    >
      <RowDecoration>
        <Icon name={icon} color={tone} />
      </RowDecoration>
      <View style={styles.body}>
        {title ? (
          <Text variant="smallLabel" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="small">{message}</Text>
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <Text variant="smallLabel" color={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
            <Icon name="chevron-forward" size={14} color={tone} />
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton icon="close" label="Dismiss" variant="plain" size={36} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: 14, borderRadius: RADIUS.md },
  noticeWithAction: { paddingBottom: 2 },
  body: { flex: 1 },
  dismiss: { margin: -SPACE.md, marginLeft: -SPACE.sm },
  actionLabel: { flexShrink: 1 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: SPACE.sm,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
  },
});
