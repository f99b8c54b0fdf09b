import type { Traits } from '@tonelle/engine/members/traits';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PageTitle, SectionTitle } from '../../components/ui/headers';
import { ListGroup } from '../../components/ui/list';
import { Reveal } from '../../components/ui/reveal';
import { Screen } from '../../components/ui/screen';
import { Text } from '../../components/ui/text';
import { useIsDark } from '../../components/ui/theme';
import { useContent } from '../../state/content';
import { useTraits } from '../../state/member';
import { MissingPalette } from '../colors/missing-palette';
import { HairstyleStrip } from '../hairstyles/hairstyle-strip';
import { StartScanState } from '../shared/start-scan-state';
import { SyncStatus } from '../shared/sync-status';
import { DermatologistNotice } from '../traits/dermatologist-notice';
import { CelebrityMatches } from './celebrity-matches';
import { ColorSection } from './color-section';
import { FaceSection } from './face-section';
import { getHeroGradient } from './hero-gradient';
import { ProfileHero } from './profile-hero';
import { RescanCard } from './rescan-card';
import { SettingsButton } from './settings-button';
import { SkinSection } from './skin-section';
import { TraitRow } from './trait-row';
import { TraitSummary } from './trait-summary';

export function ProfileScreen(): ReactNode {
  const traits = useTraits();
  if (traits !== null) return <ScanResults traits={traits} />;
  return (
    <Screen isTab>
      <PageTitle title="Your profile" action={<SettingsButton />} />
      <StartScanState
        art="color"
        title="Meet your colors"
        message="Your palette, face shape and skin type will live here. The scan takes about five minutes."
      />
    </Screen>
  );
}

function ScanResults({ traits }: { traits: Traits }): ReactNode {
  const isDark = useIsDark();
  const { archetypes } = useContent();
  const archetype = archetypes.find(({ id }) => id === traits.archetypeId);
  const gradient = getHeroGradient(archetype?.palette ?? [], isDark);
  return (
    <Screen
      isTab
      scrollKey={traits.scan.id}
      statusBar={{ backgroundColor: gradient[0], style: isDark ? 'light' : 'dark' }}
      hero={<ProfileHero traits={traits} archetypes={archetypes} gradient={gradient} />}
    >
      <SyncStatus />
      <Reveal>
        <TraitSummary traits={traits} />
      </Reveal>
      <DermatologistNotice concerns={traits.concerns} />
      {archetype ? <ColorSection traits={traits} archetype={archetype} /> : <MissingPalette />}

      <SectionTitle title="Your coloring" />
      <ListGroup>
        <TraitRow name="archetypeId" traits={traits} />
        <TraitRow name="undertone" traits={traits} />
        <TraitRow name="contrast" traits={traits} />
      </ListGroup>
      <SkinSection traits={traits} />
      <FaceSection traits={traits} />
      <SectionTitle
        title="Hairstyles for you"
        link={{ label: 'See all', onPress: () => router.push('/hairstyles') }}
      />
      <HairstyleStrip traits={traits} />
      {archetype && archetype.celebrityMatches.length > 0 && (
        <>
          <SectionTitle title="Celebrity matches" />
          <CelebrityMatches archetype={archetype} />
        </>
      )}

      <SectionTitle title="Your scans" link={{ label: 'Past scans', onPress: () => router.push('/scans') }} />
      <RescanCard scanDate={traits.scanDate} />
      <Text variant="caption" color="secondaryText" align="center">
        Your results are cosmetic estimates, not a diagnosis.
      </Text>
    </Screen>
  );
}
