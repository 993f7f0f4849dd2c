import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/common/AppText';
import type { Inspection } from '@/src/sysex/inspection/inspection';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';
import { describeByte } from './describeByte';

const LINE_COUNT = 2;

interface FieldLineProps {
  inspection: Inspection;
  messageIndex: number;
  byteOffset: number;
}

export function FieldLine({ inspection, messageIndex, byteOffset }: FieldLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <AppText variant="detail" aria-live="polite" numberOfLines={LINE_COUNT}>
        {describeByte(inspection, messageIndex, byteOffset)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: LINE_COUNT * textStyles.detail.lineHeight,
    justifyContent: 'center',
    paddingHorizontal: spacing.tight,
  },
});
