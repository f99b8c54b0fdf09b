import type { Traits } from '@tonelle/engine/members/traits';
import { sortConcerns } from '@tonelle/engine/profile/concerns';
import { CONCERN_LABELS, SEVERITY_LABELS } from '@tonelle/engine/schemas/labels';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SectionTitle } from '../../components/ui/headers';
import { ListGroup } from '../../components/ui/list';
import { Notice } from '../../components/ui/notice';
import { CONCERN_TEXT } from '../traits/concern-text';
import { ConcernThumbnail } from '../traits/concern-thumbnail';
import { ResultRow } from './result-row';
import { TraitRow } from './trait-row';

function openConcerns(): void {
  router.push('/concerns');
}

export function SkinSection({ traits }: { traits: Traits }): ReactNode {
  return (
    <>
      <SectionTitle title="Your skin" link={{ label: 'Edit concerns', onPress: openConcerns }} />
      <ListGroup>
        <TraitRow name="skinType" traits={traits} />
        {sortConcerns(traits.concerns).map(({ type, severity }) => (
          <ResultRow
            key={type}
            thumbnail={<ConcernThumbnail type={type} />}
            title={CONCERN_LABELS[type]}
            tag={{ label: SEVERITY_LABELS[severity], tone: severity === 'severe' ? 'warning' : 'brand' }}
            detail={`${CONCERN_TEXT[type].sign} ${CONCERN_TEXT[type].advice}`}
            onPress={openConcerns}
          />
        ))}
      </ListGroup>
      {traits.concerns.length === 0 && (
        <Notice
          isStatic
          tone="success"
          icon="leaf-outline"
          title="No concerns right now"
          message="A gentle cleanser, moisturizer and daily sunscreen are all you need."
        />
      )}
    </>
  );
}
