import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Reveal } from '../../components/ui/reveal';
import { Screen } from '../../components/ui/screen';
import { usePalette } from '../../components/ui/theme';
import { SPACE } from '../../constants/tokens';
import { useTraits } from '../../state/member';
import { ProposalPrompt } from '../routine/proposal-prompt';
import { StartScanState } from '../shared/start-scan-state';
import { SyncStatus } from '../shared/sync-status';
import { UvCard } from '../uv/uv-card';
import { CheckPrompt } from './check-prompt';
import { ChecklistCard } from './checklist-card';
import { NextLessonCard } from './next-lesson-card';
import { PersonalTip } from './personal-tip';
import { ReminderBanner } from './reminder-banner';
import { RescanPrompt } from './rescan-prompt';
import { TodayHeader } from './today-header';

export function TodayScreen(): ReactNode {
  const palette = usePalette();
  const traits = useTraits();
  return (
    <Screen
      isTab
      hero={<TodayHeader />}
      statusBar={{ backgroundColor: palette.headerGradient[0], style: 'light' }}
    >
      <SyncStatus />
      <ReminderBanner />
      {traits ? (
        <Reveal style={styles.cards}>
          <RescanPrompt traits={traits} />
          <CheckPrompt />
        </Reveal>
      ) : (
        <StartScanState
          art="hydration"
          title="Begin with a scan"
          message="About five minutes builds your routine and finds your colors."
        />
      )}
      <Reveal index={1}>
        <UvCard />
      </Reveal>
      {traits && (
        <Reveal index={2} style={styles.cards}>
          <ProposalPrompt />
          <ChecklistCard />
          <NextLessonCard />
          <PersonalTip traits={traits} />
        </Reveal>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { gap: SPACE.md } });
