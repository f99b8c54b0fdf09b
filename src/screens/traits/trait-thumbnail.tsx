import { convertHexToLch, convertLchToHex } from '@tonelle/engine/color/color';
import type { TraitName } from '@tonelle/engine/profile/corrections';
import type { ContrastLevel, Undertone } from '@tonelle/engine/schemas/vocabulary';
import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { PaletteStripes } from '../../components/palette/palette-stripes';
import { Icon } from '../../components/ui/icon';
import { usePalette } from '../../components/ui/theme';
import { useContent } from '../../state/content';
import { FaceWithZone, OutlinePath, ThumbnailFrame } from './thumbnail-parts';
import { EYE_PATHS, FACE_PATHS, SKIN_TYPE_ZONES, THUMBNAIL_SIZE } from './thumbnail-paths';

/** CIELAB chroma and hue, spread further than in real skin so that they can be told apart. */
const UNDERTONE_TINTS: Record<string, { c: number; h: number }> = {
  warm: { c: 32, h: 70 },
  cool: { c: 22, h: 36 },
  neutral: { c: 24, h: 56 },
  olive: { c: 23, h: 86 },
} satisfies Record<Undertone, unknown>;

const CONTRAST_COLORS: Record<string, readonly [string, string]> = {
  low: ['#C4B29A', '#A8947A'],
  medium: ['#DCCDB8', '#7A6750'],
  high: ['#FFFCF6', '#211C18'],
} satisfies Record<ContrastLevel, readonly [string, string]>;

interface TraitThumbnailProps {
  name: TraitName;
  value: string;
  skinHex: string;
}

function TraitDrawing({
  name,
  value,
  skinHex,
}: TraitThumbnailProps & { name: Exclude<TraitName, 'archetypeId'> }): ReactNode {
  const { brand } = usePalette();
  switch (name) {
    case 'faceShape':
      return <OutlinePath path={FACE_PATHS[value]} />;
    case 'eyeShape':
      return (
        <>
          <OutlinePath path={EYE_PATHS[value]} />
          <Circle cx={24} cy={26} r={4.5} fill={brand} />
        </>
      );
    case 'undertone':
      return (
        <Circle
          cx={24}
          cy={24}
          r={15}
          fill={convertLchToHex({ ...convertHexToLch(skinHex), ...UNDERTONE_TINTS[value] })}
        />
      );
    case 'contrast':
      return (
        <>
          <Circle cx={24} cy={24} r={15} fill={CONTRAST_COLORS[value]?.[0]} />
          <Path d="M24 9A15 15 0 0 1 24 39Z" fill={CONTRAST_COLORS[value]?.[1]} />
        </>
      );
    case 'skinType':
      return <FaceWithZone zone={SKIN_TYPE_ZONES[value]} />;
  }
}

function ArchetypeStripes({ archetypeId }: { archetypeId: string }): ReactNode {
  const archetype = useContent().archetypes.find(({ id }) => id === archetypeId);
  if (!archetype) return <Icon name="color-palette-outline" size={24} color="brand" />;
  return <PaletteStripes palette={archetype.palette} stripeCount={6} />;
}

/** A small picture of one value of a trait. */
export function TraitThumbnail({ name, value, skinHex }: TraitThumbnailProps): ReactNode {
  return (
    <ThumbnailFrame>
      {name === 'archetypeId' ? (
        <ArchetypeStripes archetypeId={value} />
      ) : (
        <Svg width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE}>
          <TraitDrawing name={name} value={value} skinHex={skinHex} />
        </Svg>
      )}
    </ThumbnailFrame>
  );
}
