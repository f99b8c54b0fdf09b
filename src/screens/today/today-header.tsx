import { formatLocalDate } from '@tonelle/engine/dates/format';
import { addCalendarDays } from '@tonelle/engine/dates/local-date';
import { getArchetypeName } from '@tonelle/engine/profile/archetype-name';
import { getCurrentPeriod } from '@tonelle/engine/routine/schedule';
import { formatCount } from '@tonelle/engine/text/format-number';
import { listCountedChecks } from '@tonelle/engine/tracker/counted-checks';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Emphasis, FontScaleLimit, Text } from '../../components/ui/text';
import { createThemedStyles, usePalette } from '../../components/ui/theme';
import { Touchable } from '../../components/ui/touchable';
import { NARROW_SCREEN_WIDTH, RADIUS, SCREEN_INSET, SPACE } from '../../constants/tokens';
import { useClockValue, useToday } from '../../state/clock';
import { useContent } from '../../state/content';
import { useProfile, useTraits } from '../../state/member';
import { useHistory } from '../../state/records';
import { useRoutineStreak } from '../../state/routine-streak';

/** An older score no longer describes the member's skin. */
const MAX_SCORE_AGE_DAYS = 7;
const MAX_TITLE_NAME_LENGTH = 16;
const LOADING_VALUE = '–';

function getGreeting(time: Date): string {
  const hour = time.getHours();
  if (hour >= 12 && hour < 17) return 'Good afternoon';
  return getCurrentPeriod(time) === 'AM' ? 'Good morning' : 'Good evening';
}

function formatStreak(streakDays: number | null): string {
  if (streakDays === null) return LOADING_VALUE;
  return streakDays === 0 ? 'Day one' : formatCount(streakDays, 'day');
}

function HeaderTile({ value, label, path }: { value: string; label: string; path: string }): ReactNode {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  return (
    <Touchable label={`${label}, ${value}`} onPress={() => router.navigate(path)} style={styles.tile}>
      <Text variant={isNarrow ? 'smallLabel' : 'label'} color="onHeader">
        {value}
      </Text>
      <Text variant="caption" color="onHeader">
        {label}
      </Text>
    </Touchable>
  );
}

function HeaderTiles({ archetypeId }: { archetypeId: string }): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const streakDays = useRoutineStreak();
  const { records: checks, isLoading } = useHistory(
    'skinChecks',
    addCalendarDays(today, -MAX_SCORE_AGE_DAYS),
    today,
  );
  const { archetypes } = useContent();
  const hydration = listCountedChecks(checks).at(-1)?.hydration;
  const hydrationText = isLoading ? LOADING_VALUE : String(hydration ?? 'Check in');
  return (
    <View style={styles.tiles}>
      <HeaderTile value={formatStreak(streakDays)} label="Streak" path="/routine" />
      <HeaderTile value={hydrationText} label="Hydration" path="/tracker" />
      <HeaderTile value={getArchetypeName(archetypes, archetypeId)} label="Your colors" path="/profile" />
    </View>
  );
}

export function TodayHeader(): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { firstName } = useProfile();
  const traits = useTraits();
  const today = useToday();
  const greeting = useClockValue(getGreeting);
  const isCompact =
    useWindowDimensions().width < NARROW_SCREEN_WIDTH || firstName.length > MAX_TITLE_NAME_LENGTH;

  return (
    <View>
      <View style={styles.overscroll} />
      <LinearGradient colors={palette.headerGradient} style={styles.header}>
        <View style={[styles.disc, styles.rightDisc]} />
        <View style={[styles.disc, styles.leftDisc]} />
        <Text variant="overline" color="onHeader">
          {formatLocalDate(today, 'weekday')}
        </Text>
        <FontScaleLimit>
          <Text role="heading" variant={isCompact ? 'heading' : 'title'} color="onHeader">
            {greeting}
            {firstName !== '' && (
              <>
                , <Emphasis>{firstName}</Emphasis>
              </>
            )}
          </Text>
        </FontScaleLimit>
        {traits && <HeaderTiles archetypeId={traits.archetypeId} />}
      </LinearGradient>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  // Continues the header upward while iOS bounces the scroll view.
  overscroll: {
    position: 'absolute',
    bottom: '100%',
    width: '100%',
    height: 1000,
    backgroundColor: palette.headerGradient[0],
  },
  header: {
    gap: SPACE.xs,
    paddingHorizontal: SCREEN_INSET,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.xl,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
    overflow: 'hidden',
  },
  disc: { position: 'absolute', borderRadius: RADIUS.pill, backgroundColor: `${palette.accent}24` },
  rightDisc: { top: SPACE.xs, right: -70, width: 220, height: 220 },
  leftDisc: { bottom: -100, left: -56, width: 170, height: 170 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: SPACE.sm },
  tile: {
    flexGrow: 1,
    paddingHorizontal: 10,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: `${palette.onHeader}33`,
    backgroundColor: `${palette.headerGradient[0]}66`,
  },
}));
