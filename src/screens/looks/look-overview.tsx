import type { GeneratedLook } from '@tonelle/engine/looks/generate-look';
import { LOOK_CATEGORY_LABELS } from '@tonelle/engine/schemas/labels';
import { LOOK_ZONE_LABELS, type LookTemplate } from '@tonelle/engine/schemas/look-template';
import type { ReactNode } from 'react';
import { ListGroup, ListRow } from '../../components/ui/list';
import { Notice } from '../../components/ui/notice';
import { CanvasCaption } from './canvas-caption';
import { ShadeDot } from './shade-dot';

interface LookOverviewProps {
  template: LookTemplate;
  look: GeneratedLook;
  onSelectStep: (stepIndex: number) => void;
}

export function LookOverview({ template, look, onSelectStep }: LookOverviewProps): ReactNode {
  return (
    <>
      <CanvasCaption
        overline={`${LOOK_CATEGORY_LABELS[template.category]} · ${template.durationMin} min`}
        title={template.title}
        text={template.summary}
      />
      <Notice isStatic icon="water-outline" title="First, for your skin" message={look.preparation} />
      <ListGroup title="Steps and your shades">
        {look.steps.map((step, index) => (
          <ListRow
            key={index}
            title={`${index + 1}. ${step.title}`}
            detail={`${LOOK_ZONE_LABELS[step.zone]} · ${step.shade.name}`}
            trailing={<ShadeDot hex={step.shade.hex} size={32} />}
            onPress={() => onSelectStep(index)}
          />
        ))}
      </ListGroup>
    </>
  );
}
