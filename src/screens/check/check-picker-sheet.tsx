import { formatLocalDate } from '@tonelle/engine/dates/format';
import { getLocalMonth } from '@tonelle/engine/dates/local-date';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useScaledWidth } from '../../components/ui/large-text';
import { Sheet } from '../../components/ui/sheet';
import { SkeletonList } from '../../components/ui/skeleton';
import { Text } from '../../components/ui/text';
import { createThemedStyles } from '../../components/ui/theme';
import { NARROW_SCREEN_WIDTH, RADIUS } from '../../constants/tokens';
import { useHistoryMonths } from '../../state/records';
import { useMonthChecks, type CheckRecord } from '../../state/tracker';
import { CheckThumbnail } from '../tracker/check-thumbnail';
import { Pager } from './pager';

interface CheckPickerSheetProps {
  selectedCheck: CheckRecord;
  onSelect: (check: CheckRecord) => void;
  onDismiss: () => void;
}

/** Picks any check of the member's history, which it loads one month at a time. */
export function CheckPickerSheet({ selectedCheck, onSelect, onDismiss }: CheckPickerSheetProps): ReactNode {
  const styles = useStyles();
  const months = useHistoryMonths('skinChecks');
  const [month, setMonth] = useState(getLocalMonth(selectedCheck.date));
  const { checks, isLoading } = useMonthChecks([month]);
  const cellWidth = useScaledWidth() < NARROW_SCREEN_WIDTH ? '33.3%' : '25%';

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
          <View
            key={check.id}
            style={[styles.cell, { width: cellWidth }, check.id === selectedCheck.id && styles.selectedCell]}
          >
            <CheckThumbnail check={check} metric="hydration" onPress={() => onSelect(check)} />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles((palette) => ({
  month: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { paddingVertical: 6, borderRadius: RADIUS.lg, borderWidth: 1.5, borderColor: 'transparent' },
  selectedCell: { borderColor: palette.brand, backgroundColor: palette.card },
}));
