import { formatLocalDate } from '@tonelle/engine/dates/format';
import type { LocalMonth } from '@tonelle/engine/dates/local-date';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../components/ui/large-text';
import { Sheet } from '../../components/ui/sheet';
import { SkeletonList } from '../../components/ui/skeleton';
import { Text } from '../../components/ui/text';
import { SPACE } from '../../constants/tokens';
import { useHistoryMonths } from '../../state/records';
import { useMonthChecks, type CheckRecord } from '../../state/tracker';
import { CheckThumbnail } from '../tracker/photo-strip';
import { Pager } from './pager';

interface CheckPickerSheetProps {
  initialMonth: LocalMonth;
  onSelect: (check: CheckRecord) => void;
  onDismiss: () => void;
}

/** Picks any check of the member's history, which it loads one month at a time. */
export function CheckPickerSheet({ initialMonth, onSelect, onDismiss }: CheckPickerSheetProps): ReactNode {
  const months = useHistoryMonths('skinChecks');
  const [month, setMonth] = useState(initialMonth);
  const { checks, isLoading } = useMonthChecks([month]);
  const cellWidth = useHasLargeText() ? '33.3%' : '25%';

  const monthPager = (
    <Pager itemName="month" items={months} index={months.indexOf(month)} onSelect={setMonth}>
      <Text aria-live="polite" variant="label" align="center" style={styles.month}>
        {formatLocalDate(`${month}-01`, 'month')}
      </Text>
    </Pager>
  );
  return (
    <Sheet title="Choose a day" isVisible onDismiss={onDismiss} footer={monthPager}>
      {isLoading && <SkeletonList label="Loading checks" heights={[320]} />}
      {!isLoading && checks.length === 0 && (
        <Text color="secondaryText" align="center">
          No checks in this month.
        </Text>
      )}
      <View style={styles.grid}>
        {checks.map((check) => (
          <View key={check.id} style={{ width: cellWidth }}>
            <CheckThumbnail check={check} metric="hydration" onPress={() => onSelect(check)} />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  month: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.lg },
});
