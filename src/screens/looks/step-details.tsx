import type { GeneratedStep } from '@tonelle/engine/looks/generate-look';
import type { Traits } from '@tonelle/engine/members/traits';
import { convertUnitsInText } from '@tonelle/engine/members/units';
import { LOOK_ZONE_LABELS } from '@tonelle/engine/schemas/look-template';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui/text';
import { RADIUS, SPACE } from '../../constants/tokens';
import { useStepProduct } from '../../state/looks';
import { usePreferences } from '../../state/member';
import { MediaImage } from '../shared/media-image';
import { ProductCard } from '../shared/product-card';
import { CanvasCaption } from './canvas-caption';
import { ShadeDot } from './shade-dot';

interface StepDetailsProps {
  traits: Traits;
  step: GeneratedStep;
  stepIndex: number;
  stepCount: number;
}

export function StepDetails({ traits, step, stepIndex, stepCount }: StepDetailsProps): ReactNode {
  const product = useStepProduct(traits, step);
  const { units } = usePreferences();
  return (
    <>
      <CanvasCaption
        overline={`Step ${stepIndex + 1} of ${stepCount} · ${LOOK_ZONE_LABELS[step.zone]}`}
        title={step.title}
        text={convertUnitsInText(step.text, units)}
      />
      {step.imageKey !== null && (
        <MediaImage
          mediaKey={step.imageKey}
          label={`How it looks: ${step.title}`}
          contentFit="contain"
          style={styles.image}
        />
      )}
      <View style={styles.shade}>
        <ShadeDot hex={step.shade.hex} size={36} />
        <Text variant="small" color="secondaryText" style={styles.shadeText}>
          <Text variant="smallLabel">{step.shade.name}.</Text> {step.reason}
        </Text>
      </View>
      {product && <ProductCard product={product} detail="Closest to this shade" />}
    </>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 4 / 3, borderRadius: RADIUS.lg },
  shade: { flexDirection: 'row', gap: SPACE.md },
  shadeText: { flex: 1 },
});
