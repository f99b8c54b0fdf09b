import type { ContentFilter, ContentLink } from '@tonelle/engine/admin/api';
import type { ContentKind } from '@tonelle/engine/schemas/content';
import type { LessonKind } from '@tonelle/engine/schemas/vocabulary';
import type { IconType } from 'react-icons';
import {
  IoBookOutline,
  IoBrushOutline,
  IoBulbOutline,
  IoColorPaletteOutline,
  IoHandLeftOutline,
  IoPlayCircleOutline,
  IoPricetagsOutline,
} from 'react-icons/io5';

export type FilterName = Exclude<keyof ContentFilter, 'search' | 'status' | 'lessonKind'>;

/** One list in the navigation. Each lesson kind has its own. */
export interface Section<Kind extends ContentKind = ContentKind> {
  path: string;
  kind: Kind;
  lessonKind?: LessonKind;
  title: string;
  /** Singular and lowercase; its plural adds an "s". */
  noun: string;
  description: string;
  icon: IconType;
  filterNames: FilterName[];
}

export const SECTIONS: Record<LessonKind | Exclude<ContentKind, 'lessons'>, Section> = {
  epic: {
    path: '/lessons',
    kind: 'lessons',
    lessonKind: 'epic',
    title: 'Lessons',
    noun: 'lesson',
    description: 'Members know these as Epics: 10 to 15 minutes toward one visible result.',
    icon: IoPlayCircleOutline,
    filterNames: ['level', 'archetypeId', 'skinType'],
  },
  massage: {
    path: '/massages',
    kind: 'lessons',
    lessonKind: 'massage',
    title: 'Massages',
    noun: 'massage',
    description: 'A few guided minutes a day, with a timer on every step.',
    icon: IoHandLeftOutline,
    filterNames: ['level', 'skinType'],
  },
  article: {
    path: '/articles',
    kind: 'lessons',
    lessonKind: 'article',
    title: 'Articles',
    noun: 'article',
    description: 'Short reads on skin types, ingredients and application.',
    icon: IoBookOutline,
    filterNames: ['level', 'skinType'],
  },
  looks: {
    path: '/looks',
    kind: 'looks',
    title: 'Looks',
    noun: 'look',
    description: 'Write a look once. Each member sees it on their own face, in their own colors.',
    icon: IoBrushOutline,
    filterNames: ['category', 'archetypeId', 'faceShape'],
  },
  archetypes: {
    path: '/archetypes',
    kind: 'archetypes',
    title: 'Archetypes',
    noun: 'archetype',
    description: 'The palette, moodboard, celebrity matches and hairstyles of each coloring.',
    icon: IoColorPaletteOutline,
    filterNames: [],
  },
  products: {
    path: '/products',
    kind: 'products',
    title: 'Products',
    noun: 'product',
    description: 'What routines, lessons and shade matches recommend.',
    icon: IoPricetagsOutline,
    filterNames: ['category', 'skinType', 'undertone', 'antiAging'],
  },
  tips: {
    path: '/tips',
    kind: 'tips',
    title: 'Tips',
    noun: 'tip',
    description: 'One small suggestion a day, on Today and in reminders.',
    icon: IoBulbOutline,
    filterNames: ['period', 'skinType'],
  },
};

export function getSection({ kind, lessonKind }: Pick<ContentLink, 'kind' | 'lessonKind'>): Section {
  return SECTIONS[kind === 'lessons' ? (lessonKind ?? 'epic') : kind];
}
