import { compareScans, type ConcernChange } from '@tonelle/engine/profile/scan-changes';
import { CONCERN_LABELS } from '@tonelle/engine/schemas/labels';
import type { DoneScan } from '@tonelle/engine/schemas/scan';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/ui/icon';
import { Text } from '../../components/ui/text';
import type { Tone } from '../../components/ui/tones';
import { SPACE } from '../../constants/tokens';
import { useContent } from '../../state/content';
import { useProfile } from '../../state/member';
import { getTraitLabel } from '../traits/trait-options';
import { TRAIT_TITLES } from '../traits/trait-text';

interface ChangeLine {
  icon: IconName;
  tone: Tone;
  text: string;
}

const FIRST_SCAN_LINE: ChangeLine = {
  icon: 'flag-outline',
  tone: 'brand',
  text: 'Your first scan. Each new one is compared with the one before.',
};
const NO_CHANGE_LINE: ChangeLine = {
  icon: 'checkmark-circle-outline',
  tone: 'brand',
  text: 'Steady: nothing changed since the scan before.',
};
const NEW_ANALYZER_LINE: ChangeLine = {
  icon: 'information-circle-outline',
  tone: 'brand',
  text: 'We’ve updated our analysis since the scan before, so the two aren’t compared.',
};

function describeConcernChange({ type, previous, current, isImprovement }: ConcernChange): ChangeLine {
  const label = CONCERN_LABELS[type];
  if (current === null)
    return { icon: 'sparkles-outline', tone: 'success', text: `${label}: no longer seen` };
  if (previous === null)
    return { icon: 'add-circle-outline', tone: 'warning', text: `${label}: new, ${current}` };
  return isImprovement
    ? {
        icon: 'trending-down-outline',
        tone: 'success',
        text: `${label}: eased from ${previous} to ${current}`,
      }
    : { icon: 'trending-up-outline', tone: 'warning', text: `${label}: up from ${previous} to ${current}` };
}

export function ScanChangeList({
  scan,
  previousScan,
}: {
  scan: DoneScan;
  previousScan: DoneScan | undefined;
}): ReactNode {
  const { archetypes } = useContent();
  const { ageBand } = useProfile();

  function listLines(): ChangeLine[] {
    if (previousScan === undefined) return [FIRST_SCAN_LINE];
    if (previousScan.analyzerVersion !== scan.analyzerVersion) return [NEW_ANALYZER_LINE];
    const changes = compareScans(previousScan, scan, ageBand);
    const traitLines = changes.traitNames.map((name): ChangeLine => {
      const previousLabel = getTraitLabel(name, previousScan[name], archetypes);
      const currentLabel = getTraitLabel(name, scan[name], archetypes);
      return {
        icon: 'swap-horizontal-outline',
        tone: 'brand',
        text: `${TRAIT_TITLES[name]}: from ${previousLabel} to ${currentLabel}`,
      };
    });
    const lines = [...changes.concerns.map(describeConcernChange), ...traitLines];
    return lines.length > 0 ? lines : [NO_CHANGE_LINE];
  }

  return listLines().map(({ icon, tone, text }) => (
    <View key={text} style={styles.line}>
      <Icon name={icon} size={18} color={tone} />
      <Text variant="small" style={styles.text}>
        {text}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', gap: SPACE.sm }, text: { flex: 1 } });
