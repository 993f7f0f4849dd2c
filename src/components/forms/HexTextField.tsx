import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TextField } from '@/src/components/common/TextField';
import { setSheetHasUnsavedInput } from '@/src/context/sheets';

interface HexTextFieldProps {
  label: string;
  placeholder: string;
  value: string;
  error: string | null;
  onChangeText(text: string): void;
}

/** A sheet's field for pasted bytes. While it holds typed text, the sheet asks before it closes. */
export function HexTextField({ onChangeText, ...fieldProps }: HexTextFieldProps): ReactElement {
  return (
    <TextField
      {...fieldProps}
      mono
      multiline
      autoFocus
      autoCapitalize="characters"
      autoCorrect={false}
      spellCheck={false}
      style={styles.input}
      onChangeText={(text) => {
        onChangeText(text);
        setSheetHasUnsavedInput(text !== '');
      }}
    />
  );
}

const styles = StyleSheet.create({
  input: { height: 120 },
});
