import type { DraftErrors, ProductDraft } from '@tonelle/engine/routine/drafts';
import type { SkincareCategory } from '@tonelle/engine/schemas/vocabulary';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/ui/button';
import type { Option } from '../../components/ui/chip';
import { MediaCard } from '../../components/ui/media-card';
import { SegmentedControl } from '../../components/ui/segmented-control';
import { Sheet } from '../../components/ui/sheet';
import { TextField } from '../../components/ui/text-field';
import { ProductPicker } from './product-picker';
import { StepThumbnail } from './step-thumbnail';

const SOURCE_OPTIONS: readonly Option<ProductDraft['source']>[] = [
  { value: 'catalog', label: 'From the catalog' },
  { value: 'own', label: 'My own product' },
];

interface ProductFieldsProps {
  draft: ProductDraft;
  category: SkincareCategory | null;
  errors: DraftErrors;
  onChange: (draft: ProductDraft) => void;
}

/** Chooses a catalog product, or takes the name and link of the member's own. */
export function ProductFields({ draft, category, errors, onChange }: ProductFieldsProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function updateDraft(fields: Partial<ProductDraft>): void {
    setIsPickerOpen(false);
    onChange({ ...draft, ...fields });
  }

  return (
    <>
      <SegmentedControl
        label="Product source"
        options={SOURCE_OPTIONS}
        value={draft.source}
        onChange={(source) => updateDraft({ source })}
        isStretched
      />
      {draft.source === 'catalog' ? (
        <MediaCard
          thumbnail={<StepThumbnail product={draft.catalogProduct} size={64} />}
          title={draft.catalogProduct?.name ?? 'Choose a product'}
          titleVariant="label"
          detail={draft.catalogProduct ? 'Tap to change' : 'Best matches come first'}
          onPress={() => setIsPickerOpen(true)}
        />
      ) : (
        <>
          <TextField
            label="Product name"
            value={draft.ownName}
            onChangeText={(ownName) => updateDraft({ ownName })}
            error={errors.ownName}
            autoCorrect={false}
            returnKeyType="done"
          />
          <TextField
            label="Link (optional)"
            placeholder="shop.com/my-serum"
            value={draft.ownLink}
            onChangeText={(ownLink) => updateDraft({ ownLink })}
            error={errors.ownLink}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
          />
        </>
      )}
      <Sheet
        title="Choose a product"
        isVisible={isPickerOpen}
        onDismiss={() => setIsPickerOpen(false)}
        footer={
          draft.catalogProduct && (
            <Button
              label="Use no product"
              variant="text"
              onPress={() => updateDraft({ catalogProduct: null })}
            />
          )
        }
      >
        <ProductPicker
          category={category}
          selectedProduct={draft.catalogProduct}
          onSelect={(catalogProduct) => updateDraft({ catalogProduct })}
          onSelectOwn={(ownName) => updateDraft({ source: 'own', ownName })}
        />
      </Sheet>
    </>
  );
}
