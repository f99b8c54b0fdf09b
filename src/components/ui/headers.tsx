import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SCREEN_INSET, SPACE } from '../../constants/tokens';
import { IconButton } from './icon-button';
import { useHasLargeText } from './large-text';
import { navigateBack } from './navigate-back';
import { Text } from './text';
import { Touchable } from './touchable';

interface NavigationHeaderProps {
  title?: string;
  leading?: 'back' | 'close';
  onLeadingPress?: () => void;
  /** Usually one `IconButton`. */
  action?: ReactNode;
}

/** The top bar of a pushed screen; pass it as the `header` of `Screen`. */
export function NavigationHeader({
  title,
  leading = 'back',
  onLeadingPress = navigateBack,
  action,
}: NavigationHeaderProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.navigation}>
      <IconButton
        icon={leading === 'back' ? 'chevron-back' : 'close'}
        label={leading === 'back' ? 'Back' : 'Close'}
        onPress={onLeadingPress}
      />
      <View style={styles.fill}>
        {title ? (
          <Text
            role="heading"
            variant="label"
            align="center"
            maxFontSizeMultiplier={1.5}
            numberOfLines={hasLargeText ? 2 : 1}
          >
            {title}
          </Text>
        ) : null}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

interface PageTitleProps {
  title: string;
  overline?: string;
  action?: ReactNode;
}

/** The serif title at the top of a tab's or a page's content. */
export function PageTitle({ title, overline, action }: PageTitleProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        {overline ? (
          <Text variant="overline" color="brand">
            {overline}
          </Text>
        ) : null}
        <Text role="heading" variant="title">
          {title}
        </Text>
      </View>
      {action}
    </View>
  );
}

interface SectionTitleProps {
  title: string;
  link?: { label: string; onPress: () => void };
}

export function SectionTitle({ title, link }: SectionTitleProps): ReactNode {
  return (
    <View style={[styles.row, styles.section]}>
      <Text role="heading" variant="subheading" style={styles.sectionTitle}>
        {title}
      </Text>
      {link && (
        <Touchable label={link.label} onPress={link.onPress} style={styles.link}>
          <Text variant="smallLabel" color="brand">
            {link.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  navigation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SCREEN_INSET - 2,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
  },
  action: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', justifyContent: 'flex-end' },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACE.sm },
  fill: { flex: 1 },
  section: {
    minHeight: MIN_TOUCH_SIZE,
    flexWrap: 'wrap',
    alignContent: 'center',
    marginTop: SPACE.xs,
    marginBottom: -SPACE.sm,
  },
  sectionTitle: { flexGrow: 1, flexShrink: 1 },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
