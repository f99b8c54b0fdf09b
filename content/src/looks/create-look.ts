import type {
  ColorRole,
  Intensity,
  LookStep,
  LookTemplate,
  LookZone,
  Technique,
} from '@tonelle/engine/schemas/look-template';
import type { FaceShape, LookCategory, SeasonalArchetypeId } from '@tonelle/engine/schemas/vocabulary';

export interface LookDefinition extends Pick<
  LookTemplate,
  'id' | 'title' | 'summary' | 'durationMin' | 'steps'
> {
  archetypeIds?: SeasonalArchetypeId[];
  faceShapes?: FaceShape[];
}

type Application = [zone: LookZone, colorRole: ColorRole, intensity: Intensity, technique?: Technique];

/** `text` names no color and no shape-dependent placement: look generation supplies both. */
export function createStep(
  [zone, colorRole, intensity, technique = 'classic']: Application,
  title: string,
  text: string,
): LookStep {
  return { title, text, zone, technique, colorRole, intensity, imageKey: null };
}

export function createLook(category: LookCategory, definition: LookDefinition): LookTemplate {
  return { archetypeIds: [], faceShapes: [], ...definition, category, published: true };
}
