import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/src/components/common/AppText';
import { Badge } from '@/src/components/common/Badge';
import { CardSegment } from '@/src/components/common/Card';
import { Row } from '@/src/components/common/Row';
import { StatusLabel } from '@/src/components/common/StatusLabel';
import { layoutStyles } from '@/src/theme/layout';
import { getModelLabel } from '@/src/workspace/search/libraryFilters';
import { describeRouting, type ResolvedItem } from './sendSetItems';

interface ItemRowProps {
  resolvedItem: ResolvedItem;
  itemIndex: number;
  isLast: boolean;
  dragHandle?: ReactNode;
  onPress(resolvedItem: ResolvedItem): void;
}

export function ItemRow({
  resolvedItem,
  itemIndex,
  isLast,
  dragHandle,
  onPress,
}: ItemRowProps): ReactElement {
  const { entry, name, problem } = resolvedItem;
  const routing = describeRouting(resolvedItem);
  return (
    <View testID="set-item">
      <CardSegment isLast={isLast}>
        <Row
          title={name}
          leading={
            <AppText variant="mono" tone="accent">
              {itemIndex + 1}
            </AppText>
          }
          trailing={dragHandle}
          onPress={() => onPress(resolvedItem)}
        >
          <View style={layoutStyles.wrapRow}>
            {entry && <Badge label={getModelLabel(entry)} />}
            {problem && <StatusLabel tone="error" label={problem} />}
            {routing ? <AppText variant="detail">{routing}</AppText> : null}
          </View>
        </Row>
      </CardSegment>
    </View>
  );
}
