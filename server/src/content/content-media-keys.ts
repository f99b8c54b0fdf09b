import type { ContentBundle } from '@tonelle/engine/schemas/content';

/** Returns every media key that an item of `content` names. */
export function collectMediaKeys(content: ContentBundle): Set<string> {
  const keys = [
    ...content.archetypes.flatMap((archetype) => archetype.moodboardKeys),
    ...content.products.map((product) => product.imageKey),
    ...content.looks.flatMap((look) => look.steps.map((step) => step.imageKey)),
    ...content.lessons.flatMap((lesson) => [lesson.coverKey, lesson.videoKey]),
  ];
  return new Set(keys.filter((key) => key !== null));
}
