import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NavigationHeader, SectionTitle } from '../../components/ui/headers';
import { Screen } from '../../components/ui/screen';
import { SkeletonList } from '../../components/ui/skeleton';
import { SCREEN_INSET, SPACE } from '../../constants/tokens';
import { useTraits } from '../../state/member';
import { useScanHistory } from '../../state/scan-history';
import { RescanCard } from '../profile/rescan-card';
import { ScanRequiredScreen } from '../traits/scan-required-screen';
import { PastScanCard } from './past-scan-card';

const TITLE = 'Your scans';

export function ScanHistoryScreen(): ReactNode {
  const traits = useTraits();
  const { scans, isLoading } = useScanHistory();
  const insets = useSafeAreaInsets();
  if (traits === null) return <ScanRequiredScreen title={TITLE} />;
  return (
    <Screen header={<NavigationHeader title={TITLE} />} isScrollable={isLoading} contentStyle={styles.screen}>
      {isLoading ? (
        <SkeletonList label="Loading your scans" heights={[200, 170, 170]} />
      ) : (
        <FlashList
          data={scans}
          keyExtractor={(scan) => scan.id}
          renderItem={({ item, index }) => <PastScanCard scan={item} previousScan={scans[index + 1]} />}
          ListHeaderComponent={
            <View style={styles.header}>
              <RescanCard scanDate={traits.scanDate} />
              <SectionTitle title="What changed" />
            </View>
          }
          showsVerticalScrollIndicator={false}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.xxl }]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The list scrolls behind the bottom inset, as other screens do.
  screen: { marginBottom: 0 },
  content: { paddingHorizontal: SCREEN_INSET, paddingTop: SPACE.md },
  header: { gap: SPACE.md },
});
