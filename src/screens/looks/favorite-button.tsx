import type { LookTemplate } from '@tonelle/engine/schemas/look-template';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/ui/icon-button';
import { useFavoriteLook } from '../../state/looks';

export function FavoriteButton({ template, size }: { template: LookTemplate; size?: number }): ReactNode {
  const { isFavorite, toggleFavorite } = useFavoriteLook(template.id);
  return (
    <IconButton
      icon={isFavorite ? 'heart' : 'heart-outline'}
      variant={isFavorite ? 'brand' : 'card'}
      label={isFavorite ? `Remove ${template.title} from favorites` : `Add ${template.title} to favorites`}
      size={size}
      onPress={toggleFavorite}
    />
  );
}
