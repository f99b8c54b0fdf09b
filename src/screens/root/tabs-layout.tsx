import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/ui/icon';
import { Text } from '../../components/ui/text';
import { createThemedStyles } from '../../components/ui/theme';
import { Touchable } from '../../components/ui/touchable';
import { RADIUS, SPACE } from '../../constants/tokens';
import { FirstSyncGuard } from './first-sync-guard';

const TABS: readonly { name: string; label: string; icon: IconName; activeIcon: IconName }[] = [
  { name: 'index', label: 'Today', icon: 'sunny-outline', activeIcon: 'sunny' },
  { name: 'tracker', label: 'Tracker', icon: 'analytics-outline', activeIcon: 'analytics' },
  { name: 'looks', label: 'Looks', icon: 'color-palette-outline', activeIcon: 'color-palette' },
  { name: 'learn', label: 'Learn', icon: 'book-outline', activeIcon: 'book' },
  { name: 'profile', label: 'Profile', icon: 'person-circle-outline', activeIcon: 'person-circle' },
];

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      layout={({ children }) => <FirstSyncGuard>{children}</FirstSyncGuard>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACE.sm) }]}>
      {TABS.map(({ name, label, icon, activeIcon }) => {
        const isActive = state.routes[state.index]?.name === name;
        const color = isActive ? 'brand' : 'secondaryText';
        return (
          <Touchable
            key={name}
            role="tab"
            label={label}
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isActive && styles.activeIndicator]} />
            <View style={[styles.pill, isActive && styles.activePill]}>
              <Icon name={isActive ? activeIcon : icon} size={21} color={color} />
            </View>
            <Text
              variant="smallLabel"
              color={color}
              maxFontSizeMultiplier={1.3}
              numberOfLines={1}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.tabBar,
  },
  tab: { flex: 1, alignItems: 'center' },
  indicator: { width: 28, height: 3, marginBottom: 6, borderRadius: RADIUS.pill, overflow: 'hidden' },
  activeIndicator: { backgroundColor: palette.brand },
  pill: {
    width: 38,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    overflow: 'hidden',
  },
  activePill: { backgroundColor: `${palette.brand}22` },
  label: { fontSize: 11 },
}));
