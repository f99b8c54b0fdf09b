import { listSuitableTips } from '@tonelle/engine/learn/suggestions';
import { selectTip } from '@tonelle/engine/learn/tips';
import type { Traits } from '@tonelle/engine/members/traits';
import { convertUnitsInText } from '@tonelle/engine/members/units';
import { getCurrentPeriod } from '@tonelle/engine/routine/schedule';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/ui/icon';
import { RowDecoration } from '../../components/ui/large-text';
import { Text } from '../../components/ui/text';
import { createThemedStyles } from '../../components/ui/theme';
import { Touchable } from '../../components/ui/touchable';
import { CARD_INSET, RADIUS, SPACE } from '../../constants/tokens';
import { useClockValue, useRoutineDate } from '../../state/clock';
import { useContent } from '../../state/content';
import { usePreferences, useProfile } from '../../state/member';
import { MediaImage } from '../shared/media-image';

export function PersonalTip({ traits }: { traits: Traits }): ReactNode {
  const styles = useStyles();
  const content = useContent();
  const { ageBand, goals } = useProfile();
  const { units } = usePreferences();
  const date = useRoutineDate();
  const period = useClockValue(getCurrentPeriod);

  const tip = selectTip(listSuitableTips(content, ageBand, traits), { goals, traits }, date, period);
  if (!tip) return null;
  const lesson = content.lessons.find(({ id }) => id === tip.lessonId);

  return (
    <View style={styles.tip}>
      <Text variant="overline" color="brand">
        {period === 'AM' ? 'A tip for today' : 'A tip for tonight'}
      </Text>
      <Text role="heading" variant="subheading">
        {tip.title}
      </Text>
      <Text color="secondaryText">{convertUnitsInText(tip.text, units)}</Text>
      {lesson && (
        <Touchable
          label={`Open ${lesson.title}`}
          onPress={() => router.push(`/lesson/${lesson.id}`)}
          style={styles.lesson}
        >
          <RowDecoration>
            <MediaImage mediaKey={lesson.coverKey} fallbackIcon="book-outline" style={styles.cover} />
          </RowDecoration>
          <View style={styles.fill}>
            <Text variant="smallLabel">{lesson.title}</Text>
            <Text variant="caption" color="secondaryText">
              {lesson.kind === 'article' ? 'Read' : 'Follow along'} · {lesson.durationMin} min
            </Text>
          </View>
          <Icon name="chevron-forward" size={16} color="secondaryText" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  tip: {
    gap: 2,
    padding: CARD_INSET,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: `${palette.accent}55`,
    backgroundColor: `${palette.accent}1A`,
  },
  lesson: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginTop: SPACE.md,
    padding: SPACE.sm,
    borderRadius: RADIUS.md,
    backgroundColor: palette.card,
  },
  cover: { width: 40, height: 40, borderRadius: RADIUS.sm },
  fill: { flex: 1 },
}));
