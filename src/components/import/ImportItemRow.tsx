import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { Row } from '@/src/components/common/Row';
import { StatusLabel } from '@/src/components/common/StatusLabel';
import { getEntryHref } from '@/src/components/entry/getEntryHref';
import { SummaryLine } from '@/src/components/inspector/SummaryLine';
import { type ImportItem, listImportReasons } from '@/src/workspace/importing/importReport';

export function ImportItemRow({ item }: { item: ImportItem }): ReactElement {
  const directory = item.path !== null && (
    <AppText variant="monoDetail" numberOfLines={2}>
      {item.path.slice(0, item.path.lastIndexOf('/'))}
    </AppText>
  );
  if (item.error !== null) {
    return (
      <Row title={item.fileName}>
        <StatusLabel tone={item.error === 'system_file' ? 'secondary' : 'error'} label="Skipped" />
        <AppText variant="detail">{item.reason}</AppText>
        {directory}
      </Row>
    );
  }
  const reasons = listImportReasons(item);
  return (
    <Row title={item.fileName} onPress={() => router.push(getEntryHref(item.entry.id))}>
      <SummaryLine summary={item.entry.summary} />
      {reasons.length > 0 && <AppText variant="detail">{reasons.join(' ')}</AppText>}
      {directory}
    </Row>
  );
}
