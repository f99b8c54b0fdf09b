import { CHART_VIEW_BOXES } from '@tonelle/engine/face-chart/face-chart';
import { getPhotoCrop } from '@tonelle/engine/face-chart/photo-overlay';
import type { Traits } from '@tonelle/engine/members/traits';
import { TRAIT_NAMES, type TraitName } from '@tonelle/engine/profile/corrections';
import { Image } from 'expo-image';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import serumSage from '../../../assets/art/serum-sage.webp';
import { Button } from '../../components/ui/button';
import { NavigationHeader, PageTitle, SectionTitle } from '../../components/ui/headers';
import { ChoiceRow, ListGroup } from '../../components/ui/list';
import { Notice } from '../../components/ui/notice';
import { Screen } from '../../components/ui/screen';
import { Text } from '../../components/ui/text';
import { RADIUS } from '../../constants/tokens';
import { useContent } from '../../state/content';
import { useTraits } from '../../state/member';
import { NotFoundScreen } from '../root/not-found-screen';
import { ContentFallback } from '../shared/content-fallback';
import { ScanPhoto } from '../shared/scan-photo';
import { MeasuredColoring } from './measured-coloring';
import { OutlinedPhoto } from './outlined-photo';
import { ScanRequiredScreen } from './scan-required-screen';
import {
  explainTrait,
  getRunnerUp,
  getTraitLabel,
  listTraitOptions,
  type TraitOption,
} from './trait-options';
import { TRAIT_EFFECTS, TRAIT_TITLES } from './trait-text';
import { TraitThumbnail } from './trait-thumbnail';
import { useTraitChoice } from './use-trait-choice';

const COLOR_TRAIT_NAMES: readonly TraitName[] = ['archetypeId', 'undertone', 'contrast'];

export function TraitScreen(): ReactNode {
  const params = useLocalSearchParams<{ name: string }>();
  const traits = useTraits();
  const name = TRAIT_NAMES.find((traitName) => traitName === params.name);
  if (name === undefined) return <NotFoundScreen />;
  if (traits === null) return <ScanRequiredScreen title={TRAIT_TITLES[name]} />;
  return <TraitDetail name={name} traits={traits} />;
}

function TraitDetail({ name, traits }: { name: TraitName; traits: Traits }): ReactNode {
  const { archetypes } = useContent();
  const { chosenValue, chooseValue } = useTraitChoice(name);
  const options = listTraitOptions(name, traits.scan, archetypes);
  const title = TRAIT_TITLES[name];

  function followScan(): void {
    chooseValue(null, `${title} follows your scan again`);
  }

  function selectOption({ value, label }: TraitOption): void {
    if (value === traits[name]) return;
    if (value === traits.scan[name]) followScan();
    else chooseValue(value, `${title} changed to ${label}`);
  }

  function getOptionTitle({ value, label }: TraitOption): string {
    if (value === traits.scan[name]) return `${label} · your scan`;
    return value === getRunnerUp(name, traits.scan) ? `${label} · runner-up` : label;
  }

  return (
    <Screen header={<NavigationHeader title={title} />}>
      {name === 'faceShape' && <OutlinedPhoto scan={traits.scan} style={styles.photo} />}
      {name === 'eyeShape' && (
        <View style={styles.eyesPhoto}>
          <ScanPhoto scan={traits.scan} crop={getPhotoCrop(traits.scan, CHART_VIEW_BOXES.eyes)} />
        </View>
      )}
      {name === 'skinType' && <Image source={serumSage} accessibilityLabel="" style={styles.texture} />}
      <PageTitle
        overline={chosenValue === null ? 'From your scan' : 'Your choice'}
        title={getTraitLabel(name, traits[name], archetypes)}
      />
      <Text color="secondaryText">{explainTrait(name, traits, archetypes)}</Text>
      {COLOR_TRAIT_NAMES.includes(name) && <MeasuredColoring coloring={traits.coloring} />}
      {name === 'faceShape' && (
        <Notice
          isStatic
          message="A beard, a head covering or glasses can hide your outline. If one did, choose your shape below."
        />
      )}
      {name === 'archetypeId' && (
        <Button
          label="Compare on your photo"
          icon="color-palette-outline"
          variant="secondary"
          onPress={() => router.push('/colors/drape')}
        />
      )}

      <SectionTitle title="Not quite you?" />
      <Text variant="small" color="secondaryText">
        You know your face best. {TRAIT_EFFECTS[name]}
      </Text>
      {options.length === 0 ? (
        <ContentFallback subject="the palettes" />
      ) : (
        <View role="radiogroup" aria-label={title}>
          <ListGroup>
            {options.map((option) => (
              <ChoiceRow
                key={option.value}
                title={getOptionTitle(option)}
                detail={option.description}
                leading={
                  <TraitThumbnail name={name} value={option.value} skinHex={traits.coloring.skinHex} />
                }
                isSelected={option.value === traits[name]}
                onPress={() => selectOption(option)}
              />
            ))}
          </ListGroup>
        </View>
      )}
      {chosenValue !== null && (
        <Notice
          icon="bookmark-outline"
          message="Your choice stays when you rescan."
          action={{ label: 'Follow my scans instead', onPress: followScan }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { width: '66%', maxWidth: 280, alignSelf: 'center', borderRadius: RADIUS.xxl },
  eyesPhoto: { borderRadius: RADIUS.xxl, overflow: 'hidden' },
  texture: { height: 132, borderRadius: RADIUS.xxl },
});
