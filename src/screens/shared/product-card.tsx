import { PRODUCT_CATEGORY_LABELS } from '@tonelle/engine/schemas/labels';
import type { Product } from '@tonelle/engine/schemas/product';
import { formatPrice } from '@tonelle/engine/text/format-number';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MediaCard } from '../../components/ui/media-card';
import { useOpenLink } from '../../state/links';
import { useMediaUri } from '../../state/media';
import { MediaImage } from './media-image';

/** Fills its parent with the product's image, or with its shade when there is none to show. */
export function ProductThumbnail({ product }: { product: Product }): ReactNode {
  const { hasFailed } = useMediaUri(product.imageKey);
  if ((product.imageKey === null || hasFailed) && product.shadeHex !== null) {
    return <View style={[StyleSheet.absoluteFill, { backgroundColor: product.shadeHex }]} />;
  }
  return <MediaImage mediaKey={product.imageKey} fallbackIcon="flask-outline" />;
}

/** A product that opens its link. `detail` replaces the category, for example with the reason for a pick. */
export function ProductCard({ product, detail }: { product: Product; detail?: string }): ReactNode {
  const openLink = useOpenLink();
  const details = [product.brand, detail ?? PRODUCT_CATEGORY_LABELS[product.category], formatPrice(product)];
  return (
    <MediaCard
      role="link"
      thumbnail={<ProductThumbnail product={product} />}
      title={product.name}
      titleVariant="label"
      detail={details.filter(Boolean).join(' · ')}
      trailingIcon="open-outline"
      onPress={() => openLink(product.linkUrl)}
    />
  );
}
