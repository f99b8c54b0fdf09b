import { filterGoalsForAge } from '@tonelle/engine/members/age-rules';
import { AGE_BAND_LABELS, GOAL_LABELS, SKILL_LEVEL_LABELS } from '@tonelle/engine/schemas/labels';
import { MAX_FIRST_NAME_LENGTH, profileSchema } from '@tonelle/engine/schemas/profile';
import {
  AGE_BANDS,
  GOALS,
  SKILL_LEVELS,
  type AgeBand,
  type Goal,
  type SkillLevel,
} from '@tonelle/engine/schemas/vocabulary';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACE } from '../constants/tokens';
import { Icon, type IconName } from './ui/icon';
import { ChoiceRow, ListGroup } from './ui/list';
import { SegmentedControl } from './ui/segmented-control';
import { Text } from './ui/text';
import { TextField } from './ui/text-field';
import { createThemedStyles } from './ui/theme';
import { Touchable } from './ui/touchable';

const GOAL_TILE_MIN_WIDTH = 130;

const AGE_BAND_OPTIONS = AGE_BANDS.map((value) => ({ value, label: AGE_BAND_LABELS[value] }));

const SKILL_DETAILS: Record<SkillLevel, { icon: IconName; detail: string }> = {
  beginner: { icon: 'leaf-outline', detail: 'New to this, or I like it simple' },
  intermediate: { icon: 'brush-outline', detail: 'I have the basics and want more' },
  advanced: { icon: 'diamond-outline', detail: 'Confident, and ready for a challenge' },
};

const GOAL_ICONS: Record<Goal, IconName> = {
  clear_skin: 'sparkles-outline',
  hydration: 'water-outline',
  even_tone: 'contrast-outline',
  smooth_texture: 'leaf-outline',
  sun_protection: 'sunny-outline',
  fine_lines: 'hourglass-outline',
  everyday_makeup: 'cafe-outline',
  occasion_makeup: 'moon-outline',
  creative_makeup: 'color-palette-outline',
  sculpting: 'diamond-outline',
};

interface QuestionProps<Value> {
  value: Value | null;
  onChange: (value: Value) => void;
}

export function findFirstNameError(firstName: string): string | null {
  return profileSchema.shape.firstName.safeParse(firstName).error?.issues[0]?.message ?? null;
}

export function FirstNameField({
  value,
  onChange,
}: {
  value: string;
  onChange: (value: string) => void;
}): ReactNode {
  return (
    <TextField
      label="First name (optional)"
      value={value}
      error={findFirstNameError(value)}
      onChangeText={onChange}
      maxLength={MAX_FIRST_NAME_LENGTH}
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}

export function AgeBandQuestion({ value, onChange }: QuestionProps<AgeBand>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.question}>
      <Text variant="smallLabel">Your age</Text>
      <SegmentedControl
        label="Your age"
        options={AGE_BAND_OPTIONS}
        value={value}
        onChange={onChange}
        isStretched
      />
      <Text variant="small" color="secondaryText">
        You need to be 13 or older to use Tonelle.
      </Text>
    </View>
  );
}

export function SkillLevelQuestion({ value, onChange }: QuestionProps<SkillLevel>): ReactNode {
  return (
    <ListGroup>
      {SKILL_LEVELS.map((level) => (
        <ChoiceRow
          key={level}
          title={SKILL_LEVEL_LABELS[level]}
          {...SKILL_DETAILS[level]}
          isSelected={level === value}
          onPress={() => onChange(level)}
        />
      ))}
    </ListGroup>
  );
}

interface GoalsQuestionProps {
  ageBand: AgeBand;
  value: readonly Goal[];
  onChange: (goals: Goal[]) => void;
}

export function GoalsQuestion({ ageBand, value, onChange }: GoalsQuestionProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.goals}>
      {filterGoalsForAge(GOALS, ageBand).map((goal) => {
        const isSelected = value.includes(goal);
        return (
          <Touchable
            key={goal}
            role="checkbox"
            label={GOAL_LABELS[goal]}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? value.filter((other) => other !== goal) : [...value, goal])}
            style={[
              styles.goal,
              { flexBasis: GOAL_TILE_MIN_WIDTH * fontScale },
              isSelected && styles.selectedGoal,
            ]}
          >
            <Icon
              name={isSelected ? 'checkmark-circle' : GOAL_ICONS[goal]}
              size={22}
              color={isSelected ? 'onBrand' : 'brand'}
            />
            <Text variant="smallLabel" color={isSelected ? 'onBrand' : 'text'} style={styles.goalLabel}>
              {GOAL_LABELS[goal]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  question: { gap: SPACE.xs },
  goals: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  goal: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACE.md,
    borderRadius: RADIUS.lg,
    backgroundColor: palette.card,
  },
  selectedGoal: { backgroundColor: palette.brand },
  goalLabel: { flex: 1 },
}));
