import type { ContentBundle } from '../schemas/content';
import type { Lesson, Tip } from '../schemas/lesson';
import type { Concern } from '../schemas/scan';
import { METRICS, type AgeBand, type Goal, type Metric } from '../schemas/vocabulary';

export function isMinor(ageBand: AgeBand): boolean {
  return ageBand === '13-17';
}

export function getVisibleMetrics(ageBand: AgeBand): Metric[] {
  return METRICS.filter((metric) => metric !== 'aging' || !isMinor(ageBand));
}

export function filterGoalsForAge(goals: readonly Goal[], ageBand: AgeBand): Goal[] {
  return goals.filter((goal) => goal !== 'fine_lines' || !isMinor(ageBand));
}

export function filterConcernsForAge(concerns: readonly Concern[], ageBand: AgeBand): Concern[] {
  return concerns.filter((concern) => concern.type !== 'fine_lines' || !isMinor(ageBand));
}

function omitFineLines<Tag extends string>(tags: Tag[]): Tag[] {
  return tags.filter((tag) => tag !== 'fine_lines');
}

/** An item that targets nothing but fine lines is anti-aging whatever its `isAntiAging` says. */
export function isForAdultsOnly(item: Lesson | Tip): boolean {
  const tags = 'concerns' in item ? [...item.goals, ...item.concerns] : item.goals;
  return item.isAntiAging !== false || (tags.length > 0 && omitFineLines(tags).length === 0);
}

/** Removes anti-aging content for a minor, with every reference and tag that points to it. */
export function filterContentForAge(content: ContentBundle, ageBand: AgeBand): ContentBundle {
  if (!isMinor(ageBand)) return content;

  const products = content.products
    .filter((product) => product.isAntiAging === false)
    .map((product) => ({ ...product, targetConcerns: omitFineLines(product.targetConcerns) }));
  const productIds = new Set(products.map((product) => product.id));
  const lessons = content.lessons
    .filter((lesson) => !isForAdultsOnly(lesson))
    .map((lesson) => ({
      ...lesson,
      goals: omitFineLines(lesson.goals),
      productIds: lesson.productIds.filter((id) => productIds.has(id)),
    }));
  const lessonIds = new Set(lessons.map((lesson) => lesson.id));
  const tips = content.tips
    .filter((tip) => !isForAdultsOnly(tip))
    .map((tip) => ({
      ...tip,
      goals: omitFineLines(tip.goals),
      concerns: omitFineLines(tip.concerns),
      lessonId: tip.lessonId !== null && lessonIds.has(tip.lessonId) ? tip.lessonId : null,
    }));
  return { ...content, products, lessons, tips };
}
