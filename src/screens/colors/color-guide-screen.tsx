import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ArchetypeName } from '../../components/palette/archetype-name';
import { PaletteFan } from '../../components/palette/palette-fan';
import { Button } from '../../components/ui/button';
import { Card } from '../../components/ui/card';
import type { Option } from '../../components/ui/chip';
import { NavigationHeader } from '../../components/ui/headers';
import { IconButton } from '../../components/ui/icon-button';
import { Reveal } from '../../components/ui/reveal';
import { Screen } from '../../components/ui/screen';
import { SegmentedControl } from '../../components/ui/segmented-control';
import { Text } from '../../components/ui/text';
import { usePalette } from '../../components/ui/theme';
import { SPACE } from '../../constants/tokens';
import { PaletteByRole } from './palette-by-role';
import { PaletteGuard, type MemberPalette } from './palette-guard';
import { PickList } from './pick-list';
import { SharePaletteSheet } from './share-palette-sheet';

const TITLE = 'Color guide';
const FAN_WIDTH = 232;

type GuideSection = 'picks' | 'palette';

const SECTION_OPTIONS: Option<GuideSection>[] = [
  { value: 'picks', label: 'Your picks' },
  { value: 'palette', label: 'Full palette' },
];

export function ColorGuideScreen(): ReactNode {
  return <PaletteGuard title={TITLE}>{(memberPalette) => <ColorGuide {...memberPalette} />}</PaletteGuard>;
}

function ColorGuide({ traits, archetype }: MemberPalette): ReactNode {
  const palette = usePalette();
  const [section, setSection] = useState<GuideSection>('picks');
  const [isShareSheetVisible, setIsShareSheetVisible] = useState(false);
  const shareButton = (
    <IconButton icon="share-outline" label="Share palette" onPress={() => setIsShareSheetVisible(true)} />
  );
  return (
    <Screen header={<NavigationHeader title={TITLE} action={shareButton} />}>
      <Reveal>
        <Card style={styles.card}>
          <PaletteFan palette={archetype.palette} width={FAN_WIDTH} backgroundColor={palette.card} />
          <Text role="heading" variant="title" align="center">
            <ArchetypeName name={archetype.name} />
          </Text>
          <Text variant="small" color="secondaryText" align="center">
            {archetype.description}
          </Text>
          <Button
            label="Try colors on"
            icon="color-palette-outline"
            onPress={() => router.push('/colors/drape')}
            style={styles.button}
          />
        </Card>
      </Reveal>
      <SegmentedControl
        isStretched
        label="Section"
        options={SECTION_OPTIONS}
        value={section}
        onChange={setSection}
      />
      {section === 'picks' ? <PickList traits={traits} /> : <PaletteByRole palette={archetype.palette} />}
      <SharePaletteSheet
        archetype={archetype}
        isVisible={isShareSheetVisible}
        onDismiss={() => setIsShareSheetVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs },
  button: { marginTop: SPACE.md },
});
