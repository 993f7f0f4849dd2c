import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckRow } from '@/src/components/common/Row';
import { spacing } from '@/src/theme/layout';

interface OptionalSettingProps<Value> {
  title: string;
  detail: string;
  /** Null while the setting is off. */
  value: Value | null;
  /** The value that switching the setting on produces. */
  initialValue: Value;
  disabled?: boolean;
  onChange(value: Value | null): void;
  renderFields(value: Value): ReactNode;
}

/** A card row with a checkbox, which reveals the fields of its value. */
export function OptionalSetting<Value>(props: OptionalSettingProps<Value>): ReactElement {
  const { value, initialValue, onChange, renderFields, ...rowProps } = props;
  return (
    <>
      <CheckRow
        {...rowProps}
        checked={value !== null}
        onChange={(isOn) => onChange(isOn ? initialValue : null)}
      />
      {value !== null && <View style={styles.fields}>{renderFields(value)}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.small, paddingHorizontal: spacing.card, paddingBottom: spacing.card },
});
