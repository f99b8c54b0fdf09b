import { convertUnitsInText } from '@tonelle/engine/members/units';
import type { ProductReference } from '@tonelle/engine/schemas/routine';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/button';
import { Card } from '../../components/ui/card';
import { RowDecoration } from '../../components/ui/large-text';
import { Tag } from '../../components/ui/tag';
import { Text } from '../../components/ui/text';
import { SPACE } from '../../constants/tokens';
import { useContent } from '../../state/content';
import { useOpenLink } from '../../state/links';
import { usePreferences } from '../../state/member';
import { StepThumbnail } from './step-thumbnail';

/** A step's product. Its own copy of the name and link remains when the catalog no longer has it. */
export function StepProduct({ product }: { product: ProductReference }): ReactNode {
  const catalogProduct = useContent().products.find(({ id }) => id === product.productId);
  const { units } = usePreferences();
  const openLink = useOpenLink();
  const {
    brand = '',
    description = '',
    keyIngredients = [],
    linkUrl = product.linkUrl,
  } = catalogProduct ?? {};
  const sourceText = product.productId === null ? 'Your own product' : brand;

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <RowDecoration>
          <StepThumbnail product={product} size={80} />
        </RowDecoration>
        <View style={styles.fill}>
          <Text variant="label">{product.name}</Text>
          {sourceText !== '' && (
            <Text variant="small" color="secondaryText">
              {sourceText}
            </Text>
          )}
        </View>
      </View>
      {description !== '' && (
        <Text variant="small" color="secondaryText">
          {convertUnitsInText(description, units)}
        </Text>
      )}
      {keyIngredients.length > 0 && (
        <View style={styles.ingredients}>
          {[...new Set(keyIngredients)].map((ingredient) => (
            <Tag key={ingredient} label={ingredient} />
          ))}
        </View>
      )}
      {linkUrl !== null && (
        <Button
          label="View product"
          variant="outline"
          icon="open-outline"
          isCompact
          onPress={() => openLink(linkUrl)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, padding: 14 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  fill: { flex: 1 },
  ingredients: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
