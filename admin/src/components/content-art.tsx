import { Box, Center, Flex } from '@mantine/core';
import { createFaceChart } from '@tonelle/engine/face-chart/face-chart';
import { REFERENCE_FACES } from '@tonelle/engine/face-chart/reference-faces';
import type { Archetype } from '@tonelle/engine/schemas/archetype';
import type { ContentItem } from '@tonelle/engine/schemas/content';
import type { LookTemplate } from '@tonelle/engine/schemas/look-template';
import type { Product } from '@tonelle/engine/schemas/product';
import type { ProductCategory } from '@tonelle/engine/schemas/vocabulary';
import { useMemo, type ReactNode } from 'react';
import { IoBulbOutline, IoMoonOutline, IoSunnyOutline } from 'react-icons/io5';
import creamUrl from '../../../assets/art/cream-ivory.webp';
import powderUrl from '../../../assets/art/powder-sand.webp';
import waterUrl from '../../../assets/art/serum-blue.webp';
import serumUrl from '../../../assets/art/serum-sage.webp';
import silkUrl from '../../../assets/art/silk-champagne.webp';
import { useArchetypes } from '../api/content';
import { generateSampleLook, getSampleArchetypeId, getSampleSkinDepth } from '../look-chart';
import classes from './components.module.css';
import { MediaImage } from './media-image';
import { SceneImage } from './scene-image';

const CATEGORY_ART_URLS: Partial<Record<ProductCategory, string>> = {
  makeup_remover: waterUrl,
  cleanser: waterUrl,
  toner: waterUrl,
  exfoliant: serumUrl,
  serum: serumUrl,
  treatment: serumUrl,
  powder: powderUrl,
  tool: silkUrl,
};

const PERIOD_ICONS = { AM: IoSunnyOutline, PM: IoMoonOutline };

function LookArt({ look }: { look: LookTemplate }): ReactNode {
  const skinDepth = getSampleSkinDepth(look.id);
  const archetype = useArchetypes().find(({ id }) => id === getSampleArchetypeId(look, skinDepth));
  const chart = useMemo(() => {
    const { layers, backdropHex } = generateSampleLook(look, skinDepth, archetype);
    return { scene: createFaceChart(REFERENCE_FACES[skinDepth], { layers }), backdropHex };
  }, [look, skinDepth, archetype]);
  return <SceneImage {...chart} alt="" />;
}

function ArchetypeArt({ archetype }: { archetype: Archetype }): ReactNode {
  const [coverKey] = archetype.moodboardKeys;
  return (
    <>
      {coverKey !== undefined && (
        <Box h="84%">
          <MediaImage mediaKey={coverKey} alt="" />
        </Box>
      )}
      <Flex h={coverKey === undefined ? '100%' : '16%'} bg="var(--input)">
        {archetype.palette.map((swatch, index) => (
          <Box key={index} flex={1} style={{ backgroundColor: swatch.hex }} />
        ))}
      </Flex>
    </>
  );
}

function ProductArt({ product }: { product: Product }): ReactNode {
  if (product.imageKey !== null) return <MediaImage mediaKey={product.imageKey} alt="" />;
  if (product.shadeHex !== null)
    return <div className={classes.shade} style={{ backgroundColor: product.shadeHex }} />;
  return <img className={classes.cover} src={CATEGORY_ART_URLS[product.category] ?? creamUrl} alt="" />;
}

/** A decorative picture of `item` that fills its parent. */
export function ContentArt({ item }: { item: ContentItem }): ReactNode {
  if ('palette' in item) return <ArchetypeArt archetype={item} />;
  if ('faceShapes' in item) return <LookArt look={item} />;
  if ('brand' in item) return <ProductArt product={item} />;
  if ('coverKey' in item) {
    return item.coverKey === null ? (
      <img className={classes.cover} src={silkUrl} alt="" />
    ) : (
      <MediaImage mediaKey={item.coverKey} alt="" />
    );
  }
  const Icon = item.period === null ? IoBulbOutline : PERIOD_ICONS[item.period];
  return (
    <Center className={classes.tipArt} mod={{ period: item.period }}>
      <Icon size="46%" aria-hidden />
    </Center>
  );
}

export function Thumbnail({ item }: { item: ContentItem }): ReactNode {
  return (
    <div className={classes.thumbnail}>
      <ContentArt item={item} />
    </div>
  );
}
