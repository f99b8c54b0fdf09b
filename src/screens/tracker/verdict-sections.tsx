import { formatLocalDate } from '@tonelle/engine/dates/format';
import type { SwitchRecord } from '@tonelle/engine/tracker/switch-context';
import { getVerdictRange } from '@tonelle/engine/tracker/verdict';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/ui/button';
import { SectionTitle } from '../../components/ui/headers';
import { ListGroup, ListRow } from '../../components/ui/list';
import { Sheet } from '../../components/ui/sheet';
import { Text } from '../../components/ui/text';
import { useToday } from '../../state/clock';
import { useProductSwitches, useVerdict } from '../../state/tracker';
import { VerdictCard } from './verdict-card';
import { OUTCOME_TAGS } from './verdict-text';

const MAX_CARD_COUNT = 3;
/** Each row loads six weeks of history. */
const ROW_PAGE_SIZE = 3;

/** The newest switch and those still running get a card; the others get a row. */
function useSwitchGroups(): { cardSwitches: SwitchRecord[]; rowSwitches: SwitchRecord[] } {
  const today = useToday();
  const switches = useProductSwitches();
  const cardSwitches = switches
    .filter(
      ({ startedOn, stoppedOn }, index) =>
        index === 0 || getVerdictRange(startedOn, stoppedOn).endDate >= today,
    )
    .slice(0, MAX_CARD_COUNT);
  return {
    cardSwitches,
    rowSwitches: switches.filter((productSwitch) => !cardSwitches.includes(productSwitch)),
  };
}

export function CurrentVerdicts(): ReactNode {
  const { cardSwitches } = useSwitchGroups();
  if (cardSwitches.length > 0) {
    return cardSwitches.map((productSwitch) => (
      <VerdictCard key={productSwitch.id} productSwitch={productSwitch} />
    ));
  }
  return (
    <ListGroup>
      <ListRow
        icon="flask-outline"
        title="Trying something new?"
        detail="Mark the switch in your routine, and we’ll tell you whether it’s working."
        onPress={() => router.push('/routine')}
      />
    </ListGroup>
  );
}

function VerdictRow({
  productSwitch,
  onPress,
}: {
  productSwitch: SwitchRecord;
  onPress: () => void;
}): ReactNode {
  const verdict = useVerdict(productSwitch);
  const tag = verdict && OUTCOME_TAGS[verdict.outcome];
  return (
    <ListRow
      icon={tag?.icon ?? 'flask-outline'}
      title={productSwitch.newProduct.name}
      detail={formatLocalDate(productSwitch.startedOn, 'year')}
      value={tag?.label}
      onPress={onPress}
    />
  );
}

export function EarlierVerdicts(): ReactNode {
  const { rowSwitches } = useSwitchGroups();
  const [rowCount, setRowCount] = useState(ROW_PAGE_SIZE);
  const [openId, setOpenId] = useState<string | null>(null);
  const openSwitch = rowSwitches.find(({ id }) => id === openId);
  if (rowSwitches.length === 0) return null;

  return (
    <>
      <SectionTitle title="Earlier verdicts" />
      <ListGroup>
        {rowSwitches.slice(0, rowCount).map((productSwitch) => (
          <VerdictRow
            key={productSwitch.id}
            productSwitch={productSwitch}
            onPress={() => setOpenId(productSwitch.id)}
          />
        ))}
      </ListGroup>
      {rowSwitches.length > rowCount && (
        <Button
          label="Show more verdicts"
          variant="text"
          isCompact
          onPress={() => setRowCount(2 * rowCount)}
        />
      )}
      {openSwitch && (
        <Sheet title="Verdict" isVisible onDismiss={() => setOpenId(null)}>
          <Text color="secondaryText">
            Started on {formatLocalDate(openSwitch.startedOn, 'year')}
            {openSwitch.oldProduct ? `, in place of ${openSwitch.oldProduct.name}` : ''}.
          </Text>
          <VerdictCard productSwitch={openSwitch} />
        </Sheet>
      )}
    </>
  );
}
