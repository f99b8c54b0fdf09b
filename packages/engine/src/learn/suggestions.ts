import { detectProductActives } from '../routine/actives';
import { requiresGentleCare, type SkinCondition } from '../routine/gentle-care';
import type { ContentBundle } from '../schemas/content';
import type { Tip } from '../schemas/lesson';
import type { AgeBand } from '../schemas/vocabulary';

type LessonContent = Pick<ContentBundle, 'lessons' | 'products'>;

/**
 * Returns the ids of the Epics that apply an active which the member's routine withholds. They stay in the
 * library, with their caution, but are never suggested.
 */
export function listHarshLessonIds(
  { lessons, products }: LessonContent,
  ageBand: AgeBand,
  skin: SkinCondition | null,
): Set<string> {
  if (!requiresGentleCare(ageBand, skin)) return new Set();
  const epics = lessons.filter(({ kind }) => kind === 'epic');
  const linkedIds = new Set(epics.flatMap(({ productIds }) => productIds));
  const harshIds = new Set(
    products
      .filter((product) => linkedIds.has(product.id) && detectProductActives(product).length > 0)
      .map(({ id }) => id),
  );
  return new Set(
    epics.filter(({ productIds }) => productIds.some((id) => harshIds.has(id))).map(({ id }) => id),
  );
}

/** Omits the tips that lead to an Epic which is too harsh for the member. */
export function listSuitableTips(
  content: LessonContent & Pick<ContentBundle, 'tips'>,
  ageBand: AgeBand,
  skin: SkinCondition | null,
): Tip[] {
  const harshLessonIds = listHarshLessonIds(content, ageBand, skin);
  return content.tips.filter(({ lessonId }) => lessonId === null || !harshLessonIds.has(lessonId));
}
