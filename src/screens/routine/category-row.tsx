import { PRODUCT_CATEGORY_LABELS } from '@tonelle/engine/schemas/labels';
import { SKINCARE_CATEGORIES, type SkincareCategory } from '@tonelle/engine/schemas/vocabulary';
import { useState, type ReactNode } from 'react';
import { ChipGroup } from '../../components/ui/chip';
import { ListGroup, ListRow } from '../../components/ui/list';
import { Sheet } from '../../components/ui/sheet';
import { Text } from '../../components/ui/text';

const CATEGORY_OPTIONS = ([...SKINCARE_CATEGORIES, 'other'] as const).map((value) => ({
  value,
  label: PRODUCT_CATEGORY_LABELS[value],
}));

interface CategoryRowProps {
  category: SkincareCategory | null;
  onChange: (category: SkincareCategory | null) => void;
}

export function CategoryRow({ category, onChange }: CategoryRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectCategory(option: SkincareCategory | 'other'): void {
    setIsOpen(false);
    onChange(option === 'other' ? null : option);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="layers-outline"
          title="Kind of step"
          value={PRODUCT_CATEGORY_LABELS[category ?? 'other']}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <Sheet title="Kind of step" isVisible={isOpen} onDismiss={() => setIsOpen(false)}>
        <Text variant="small" color="secondaryText">
          This puts a new step in the right order, from the lightest layer to the richest.
        </Text>
        <ChipGroup
          label="Kinds"
          options={CATEGORY_OPTIONS}
          value={category ?? 'other'}
          onChange={selectCategory}
        />
      </Sheet>
    </>
  );
}
