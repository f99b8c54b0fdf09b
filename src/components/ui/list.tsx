import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { RADIUS, SPACE } from '../../constants/tokens';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { RowDecoration, useHasLargeText } from './large-text';
import { CheckMark, SwitchMark } from './marks';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { Touchable } from './touchable';

/** A card of rows with dividers between them, and an optional overline above. */
export function ListGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View>
      {title ? (
        <Text role="heading" variant="overline" color="brand" style={styles.groupTitle}>
          {title}
        </Text>
      ) : null}
      <Card style={styles.group}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((child, index) => (
            <Fragment key={child.key}>
              {index > 0 && <Divider bold style={styles.divider} />}
              {child}
            </Fragment>
          ))}
      </Card>
    </View>
  );
}

interface RowContentProps {
  title: string;
  detail?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

function RowContent({
  title,
  detail,
  icon,
  isDestructive = false,
  children,
}: PropsWithChildren<RowContentProps>): ReactNode {
  const styles = useStyles();
  return (
    <>
      {icon && (
        <RowDecoration>
          <View style={[styles.icon, isDestructive && styles.destructiveIcon]}>
            <Icon name={icon} size={18} color={isDestructive ? 'danger' : 'brand'} />
          </View>
        </RowDecoration>
      )}
      <View style={styles.text}>
        <Text variant="label" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" color="secondaryText">
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  value?: string;
  /** A `Button` or `Tag` in a row without `onPress`. Like `value`, it moves below the title at large text sizes. */
  accessory?: ReactNode;
  /** Replaces the chevron. It may be a control only when the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ value, accessory, trailing, onPress, ...content }: ListRowProps): ReactNode {
  const styles = useStyles();
  const isStacked = useHasLargeText();
  const secondaryContent = (
    <>
      {value ? (
        <Text variant="small" color="secondaryText" style={!isStacked && styles.inlineValue}>
          {value}
        </Text>
      ) : null}
      {accessory ? <View style={isStacked && styles.stackedAccessory}>{accessory}</View> : null}
    </>
  );
  const children = (
    <>
      <RowContent {...content}>{isStacked && secondaryContent}</RowContent>
      {!isStacked && secondaryContent}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={16} color="secondaryText" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{children}</View>;
  return (
    <Touchable
      label={value ? `${content.title}, ${value}` : content.title}
      accessibilityHint={content.detail}
      onPress={onPress}
      style={styles.row}
    >
      {children}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={content.title}
      accessibilityHint={content.detail}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...content} />
      <SwitchMark isOn={isOn} />
    </Touchable>
  );
}

interface ChoiceRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  /** A picture before the text. */
  leading?: ReactNode;
}

export function ChoiceRow({
  isSelected,
  onPress,
  role = 'radio',
  leading,
  ...content
}: ChoiceRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      label={content.title}
      accessibilityHint={content.detail}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <RowDecoration>{leading}</RowDecoration>
      <RowContent {...content} />
      <CheckMark isChecked={isSelected} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  groupTitle: { marginTop: SPACE.md, marginBottom: SPACE.sm, marginLeft: SPACE.xs },
  group: { padding: 0 },
  divider: { marginHorizontal: SPACE.lg },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  icon: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    backgroundColor: palette.brandTint,
  },
  destructiveIcon: { backgroundColor: palette.dangerTint },
  text: { flex: 1 },
  inlineValue: { maxWidth: '45%', textAlign: 'right' },
  stackedAccessory: { alignSelf: 'flex-start', marginTop: SPACE.sm },
}));
