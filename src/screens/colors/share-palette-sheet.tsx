import type { Archetype } from '@tonelle/engine/schemas/archetype';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/button';
import { Sheet } from '../../components/ui/sheet';
import { Text } from '../../components/ui/text';
import { RADIUS } from '../../constants/tokens';
import { useViewSharing } from '../../state/view-sharing';
import { PaletteCard } from './palette-card';

interface SharePaletteSheetProps {
  archetype: Archetype;
  isVisible: boolean;
  onDismiss: () => void;
}

export function SharePaletteSheet({ archetype, isVisible, onDismiss }: SharePaletteSheetProps): ReactNode {
  const cardRef = useRef<View>(null);
  const { isSharing, shareView } = useViewSharing(cardRef);
  return (
    <Sheet
      title="Your palette card"
      isVisible={isVisible}
      onDismiss={onDismiss}
      footer={<Button label="Share image" icon="share-outline" isLoading={isSharing} onPress={shareView} />}
    >
      <Text variant="small" color="secondaryText">
        Only your colors are shared, never your photo.
      </Text>
      <View style={styles.preview}>
        <PaletteCard ref={cardRef} archetype={archetype} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ preview: { borderRadius: RADIUS.xl, overflow: 'hidden' } });
