import { createProductReference } from '@tonelle/engine/routine/product-reference';
import { createSkincareIndex, searchSkincare } from '@tonelle/engine/routine/product-search';
import type { ProductReference } from '@tonelle/engine/schemas/routine';
import type { SkincareCategory } from '@tonelle/engine/schemas/vocabulary';
import { useMemo, useState, type ReactNode } from 'react';
import { ChoiceRow, ListGroup } from '../../components/ui/list';
import { Notice } from '../../components/ui/notice';
import { SearchField } from '../../components/ui/search-field';
import { Text } from '../../components/ui/text';
import { useContent } from '../../state/content';
import { useRoutineMember } from '../../state/routine';
import { StepThumbnail } from './step-thumbnail';

const MAX_RESULT_COUNT = 20;

interface ProductPickerProps {
  /** Selects the products that are listed before the member searches. */
  category: SkincareCategory | null;
  selectedProduct: ProductReference | null;
  onSelect: (product: ProductReference) => void;
  onSelectOwn: (name: string) => void;
}

export function ProductPicker({
  category,
  selectedProduct,
  onSelect,
  onSelectOwn,
}: ProductPickerProps): ReactNode {
  const { products } = useContent();
  const member = useRoutineMember();
  const [query, setQuery] = useState('');
  const index = useMemo(() => createSkincareIndex(products, member), [products, member]);
  const results = searchSkincare(index, query, category);

  return (
    <>
      <SearchField label="Search by name or ingredient" value={query} onChangeText={setQuery} />
      {results.length === 0 ? (
        <Notice
          message="Nothing in the catalog matches that."
          action={{ label: 'Add it as my own product', onPress: () => onSelectOwn(query.trim()) }}
        />
      ) : (
        <ListGroup>
          {results.slice(0, MAX_RESULT_COUNT).map(({ product, isSuitable }) => {
            const reference = createProductReference(product);
            return (
              <ChoiceRow
                key={product.id}
                leading={<StepThumbnail product={reference} size={48} />}
                title={product.name}
                detail={[product.brand, isSuitable && 'Suits your skin'].filter(Boolean).join(' · ')}
                isSelected={product.id === selectedProduct?.productId}
                onPress={() => onSelect(reference)}
              />
            );
          })}
        </ListGroup>
      )}
      {results.length > MAX_RESULT_COUNT && (
        <Text variant="small" color="secondaryText" align="center">
          Showing {MAX_RESULT_COUNT} of {results.length}. Search to find the others.
        </Text>
      )}
    </>
  );
}
