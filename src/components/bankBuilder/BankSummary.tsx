import type { ReactElement } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { Card, CardBody } from '@/src/components/common/Card';
import { ProgressBar } from '@/src/components/common/ProgressBar';
import { Row } from '@/src/components/common/Row';
import { SegmentedControl } from '@/src/components/common/SegmentedControl';
import { StatusLabel } from '@/src/components/common/StatusLabel';
import { useEntry } from '@/src/context/workspace';
import { formatCount } from '@/src/sysex/quantities';
import {
  BANK_FAMILY_LABELS,
  countEmptySlots,
  countFilledSlots,
  getDraftFamily,
} from '@/src/workspace/banks/bankDraft';
import type { BankDraft } from '@/src/workspace/entities';
import type { BankActions } from './useBankActions';

const FAMILY_OPTIONS = (['dx7', 'four-op'] as const).map((value) => ({
  value,
  label: BANK_FAMILY_LABELS[value],
}));

const FAMILY_HINTS = {
  dx7: 'For the DX7, TX7, DX7II, TX802 and volca fm.',
  'four-op': 'For the TX81Z, DX11 and DX21. A DX27 or DX100 stores only slots 1–24.',
};

export function BankSummary({ draft, actions }: { draft: BankDraft; actions: BankActions }): ReactElement {
  const parent = useEntry(draft.parentId);
  const family = getDraftFamily(draft);
  const filledCount = countFilledSlots(draft);
  const emptyCount = countEmptySlots(draft);
  return (
    <Card
      title={`${BANK_FAMILY_LABELS[family]} bank`}
      accessory={`${filledCount} of ${draft.slots.length} voices`}
    >
      {filledCount === 0 ? (
        <CardBody>
          <SegmentedControl
            label="Kind of bank"
            options={FAMILY_OPTIONS}
            value={family}
            onChange={actions.changeFamily}
          />
          <AppText variant="detail">{FAMILY_HINTS[family]}</AppText>
        </CardBody>
      ) : (
        <CardBody>
          {parent && <AppText numberOfLines={2}>Started from {parent.name}</AppText>}
          <ProgressBar label="Filled slots" fraction={filledCount / draft.slots.length} />
          {emptyCount === 0 ? (
            <StatusLabel tone="success" label="Ready to save" />
          ) : (
            <AppText variant="detail">{`Add ${formatCount(emptyCount, 'more voice')} to save. The draft is kept if you leave.`}</AppText>
          )}
        </CardBody>
      )}
      {filledCount === 0 && <Row icon="bank" title="Start from a bank" onPress={actions.pickBank} />}
      {filledCount === 0 && (
        <Row icon="star" title="Start from favourites" chevron={false} onPress={actions.addFavourites} />
      )}
      {filledCount > 0 && emptyCount > 0 && (
        <Row
          icon="add"
          title="Fill the rest with INIT VOICE"
          chevron={false}
          onPress={actions.fillEmptySlots}
        />
      )}
    </Card>
  );
}
