import { sortSwatchesForDisplay } from '@tonelle/engine/profile/palette-order';
import type { Archetype } from '@tonelle/engine/schemas/archetype';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/ui/button';
import { ChipRow } from '../../components/ui/chip';
import { NavigationHeader } from '../../components/ui/headers';
import { navigateBack } from '../../components/ui/navigate-back';
import { Screen } from '../../components/ui/screen';
import { Text } from '../../components/ui/text';
import { SPACE } from '../../constants/tokens';
import { useContent } from '../../state/content';
import { useTraitChoice } from '../traits/use-trait-choice';
import { DrapePanel, type Drape } from './drape-panel';
import { PaletteGuard, type MemberPalette } from './palette-guard';
import { SwatchPicker } from './swatch-picker';

const TITLE = 'Try colors on';
const SIDES = ['Left', 'Right'] as const;
type Side = (typeof SIDES)[number];
/** Limits the photos on a short screen, so that the color controls fit below them. */
const MAX_PANELS_WIDTH_PER_SCREEN_HEIGHT = 0.43;

/** `swatchIndex` counts in display order, so that equal indices are comparable colors in any two palettes. */
interface DrapeSelection {
  archetypeId: string;
  swatchIndex: number;
}

function resolveDrape(
  selection: DrapeSelection,
  archetypes: readonly Archetype[],
  fallback: Archetype,
): Drape {
  const archetype = archetypes.find(({ id }) => id === selection.archetypeId) ?? fallback;
  const swatch = sortSwatchesForDisplay(archetype.palette)[selection.swatchIndex % archetype.palette.length];
  if (!swatch) throw new Error(`Published archetype ${archetype.id} has an empty palette`);
  return { archetype, swatch };
}

export function DrapingScreen(): ReactNode {
  return <PaletteGuard title={TITLE}>{(memberPalette) => <Draping {...memberPalette} />}</PaletteGuard>;
}

function Draping({ traits, archetype }: MemberPalette): ReactNode {
  const { archetypes } = useContent();
  const { chooseValue } = useTraitChoice('archetypeId');
  const maxWidth = useWindowDimensions().height * MAX_PANELS_WIDTH_PER_SCREEN_HEIGHT;
  const [activeSide, setActiveSide] = useState<Side>('Left');
  const [selections, setSelections] = useState<Record<Side, DrapeSelection>>({
    Left: { archetypeId: traits.archetypeId, swatchIndex: 1 },
    Right: { archetypeId: traits.secondaryArchetypeId, swatchIndex: 1 },
  });
  const activeDrape = resolveDrape(selections[activeSide], archetypes, archetype);
  const isCurrentArchetype = activeDrape.archetype.id === archetype.id;

  const runnerUp = archetypes.filter(({ id }) => id === traits.secondaryArchetypeId);
  const paletteOptions = [...new Set([archetype, ...runnerUp, ...archetypes])].map(({ id, name }) => ({
    value: id,
    label: name,
  }));

  function updateSelection(change: Partial<DrapeSelection>): void {
    setSelections({ ...selections, [activeSide]: { ...selections[activeSide], ...change } });
  }

  function confirmArchetype(): void {
    chooseValue(
      activeDrape.archetype.id,
      `${activeDrape.archetype.name} is your palette, even when you rescan`,
    );
    navigateBack();
  }

  return (
    <Screen
      header={<NavigationHeader title={TITLE} />}
      footer={
        <Button
          label={`${isCurrentArchetype ? 'Keep' : 'Switch to'} ${activeDrape.archetype.name}`}
          onPress={confirmArchetype}
        />
      }
      contentStyle={styles.content}
    >
      <View role="radiogroup" aria-label="Side to change" style={[styles.panels, { maxWidth }]}>
        {SIDES.map((side) => (
          <DrapePanel
            key={side}
            sideLabel={side}
            scan={traits.scan}
            drape={resolveDrape(selections[side], archetypes, archetype)}
            isSelected={side === activeSide}
            onPress={() => setActiveSide(side)}
          />
        ))}
      </View>
      <ChipRow
        label="Palette"
        options={paletteOptions}
        value={activeDrape.archetype.id}
        onChange={(archetypeId) => updateSelection({ archetypeId })}
      />
      <SwatchPicker
        palette={activeDrape.archetype.palette}
        selectedSwatch={activeDrape.swatch}
        onSelect={(swatchIndex) => updateSelection({ swatchIndex })}
      />
      <Text variant="small" color="secondaryText" align="center">
        Tap a side, then a color. A flattering one makes your skin look even and your eyes clear.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.sm, paddingTop: SPACE.xs, paddingBottom: SPACE.lg },
  panels: { width: '100%', alignSelf: 'center', flexDirection: 'row', gap: SPACE.xs },
});
