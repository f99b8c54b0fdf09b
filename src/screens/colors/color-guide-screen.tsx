import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ArchetypeName } from '../../components/palette/archetype-name';
import { PaletteStripes } from '../../components/palette/palette-stripes';
import { Button } from '../../components/ui/button';
import { Card } from '../../components/ui/card';
import type { Option } from '../../components/ui/chip';
import { NavigationHeader } from '../../components/ui/headers';
import { IconButton } from '../../components/ui/icon-button';
import { Reveal } from '../../components/ui/reveal';
import { Screen } from '../../components/ui/screen';
import { SegmentedControl } from '../../components/ui/segmented-control';
import { Text } from '../../components/ui/text';
import { CARD_INSET, RADIUS, SPACE } from '../../constants/tokens';
import { PaletteByRole } from './palette-by-role';
import { PaletteGuard, type MemberPalette } from './palette-guard';
import { PickList } from './pick-list';
import { SharePaletteSheet } from './share-palette-sheet';

const TITLE = 'Color guide';

type GuideSection = 'picks' | 'palette';

const SECTION_OPTIONS: Option<GuideSection>[] = [
  { value: 'picks', label: 'Your picks' },
  { value: 'palette', label: 'Full palette' },
];

export function ColorGuideScreen(): ReactNode {
  return <PaletteGuard title={TITLE}>{(memberPalette) => <ColorGuide {...memberPalette} />}</PaletteGuard>;
}

function ColorGuide({ traits, archetype }: MemberPalette): ReactNode {
  const [section, setSection] = useState<GuideSection>('picks');
  const [isShareSheetVisible, setIsShareSheetVisible] = useState(false);
  const shareButton = (
    <IconButton icon="share-outline" label="Share palette" onPress={() => setIsShareSheetVisible(true)} />
  );
  return (
    <Screen header={<NavigationHeader title={TITLE} action={shareButton} />}>
      <Reveal>
        <Card style={styles.card}>
          <View style={styles.stripes}>
            <PaletteStripes palette={archetype.palette} stripeCount={10} />
          </View>
          <View style={styles.introduction}>
            <Text role="heading" variant="title">
              <ArchetypeName name={archetype.name} />
            </Text>
            <Text variant="small" color="secondaryText">
              {archetype.description}
            </Text>
            <Button
              label="Try colors on"
              icon="color-palette-outline"
              onPress={() => router.push('/colors/drape')}
              style={styles.button}
            />
          </View>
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
  card: { padding: 0 },
  stripes: {
    height: 72,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    overflow: 'hidden',
  },
  introduction: { gap: SPACE.xs, padding: CARD_INSET, paddingTop: SPACE.md },
  button: { marginTop: SPACE.md },
});
