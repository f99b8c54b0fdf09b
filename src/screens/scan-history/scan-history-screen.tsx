import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
  if (traits === null) return <ScanRequiredScreen title={TITLE} />;
  return (
    <Screen header={<NavigationHeader title={TITLE} />} isScrollable={isLoading}>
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
          contentContainerStyle={styles.content}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_INSET, paddingTop: SPACE.md, paddingBottom: SPACE.xxl },
  header: { gap: SPACE.md },
});
