import type { ProductReference } from '@tonelle/engine/schemas/routine';
import type { ReactNode } from 'react';
import { useContent } from '../../state/content';
import { MediaImage } from '../shared/media-image';

const CORNER_RATIO = 0.24;

/** The catalog tile of a step's product, or a symbol for the member's own or an unpublished one. */
export function StepThumbnail({
  product,
  size,
}: {
  product: ProductReference | null;
  size: number;
}): ReactNode {
  const catalogProduct = useContent().products.find(({ id }) => id === product?.productId);
  return (
    <MediaImage
      mediaKey={catalogProduct?.imageKey ?? null}
      fallbackIcon={product ? 'flask-outline' : 'leaf-outline'}
      style={{ width: size, height: size, borderRadius: size * CORNER_RATIO }}
    />
  );
}
