import type { Traits } from '@tonelle/engine/members/traits';
import { FACE_SHAPE_LABELS } from '@tonelle/engine/schemas/labels';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableCard } from '../../components/ui/card';
import { useScaledWidth } from '../../components/ui/large-text';
import { Text } from '../../components/ui/text';
import { SPACE } from '../../constants/tokens';
import { OutlinedPhoto } from '../traits/outlined-photo';
import { explainTrait } from '../traits/trait-options';

/** In points divided by the font scale. Below it the text goes under the photo. */
const MIN_ROW_WIDTH = 270;

export function FaceShapeCard({ traits }: { traits: Traits }): ReactNode {
  const title = `${FACE_SHAPE_LABELS[traits.faceShape]} face`;
  const reason = explainTrait('faceShape', traits, []);
  const scaledWidth = useScaledWidth();
  return (
    <PressableCard
      label={`${title}. ${reason}`}
      onPress={() => router.push('/trait/faceShape')}
      style={[styles.card, scaledWidth >= MIN_ROW_WIDTH && styles.row]}
    >
      <OutlinedPhoto scan={traits.scan} style={styles.photo} />
      <View style={styles.text}>
        <Text variant="subheading">{title}</Text>
        <Text variant="small" color="secondaryText">
          {reason}
        </Text>
        <Text variant="smallLabel" color="brand">
          Not quite you?
        </Text>
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  card: { gap: SPACE.lg, padding: SPACE.md },
  photo: { width: '42%' },
  text: { flexShrink: 1, gap: SPACE.xs },
});
