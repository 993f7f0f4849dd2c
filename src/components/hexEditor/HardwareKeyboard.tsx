import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { getKeyAction, type HardwareKeyboardProps } from './keyBindings';
import { openPasteBytesSheet } from './openPasteBytesSheet';

/** Backspace changes the text only while there is a character to delete. */
const INITIAL_TEXT = '_'.repeat(256);

function findInsertedText(previousText: string, text: string): string {
  const maxLength = Math.min(previousText.length, text.length);
  let prefixLength = 0;
  while (prefixLength < maxLength && previousText[prefixLength] === text[prefixLength]) prefixLength++;
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxLength &&
    previousText.at(-1 - suffixLength) === text.at(-1 - suffixLength)
  )
    suffixLength++;
  return text.slice(prefixLength, text.length - suffixLength);
}

/**
 * React Native reports hardware keys only to a text input, and on Android only as text changes. This one is
 * invisible and shows no software keyboard. It is uncontrolled, because resetting its value drops fast keys.
 */
export function HardwareKeyboard({ columnCount, dispatch }: HardwareKeyboardProps): ReactElement {
  const textRef = useRef(INITIAL_TEXT);
  const [resetCount, setResetCount] = useState(0);

  function handleTextChange(text: string): void {
    const insertedText = findInsertedText(textRef.current, text);
    if (insertedText.length > 1) {
      void openPasteBytesSheet(insertedText, dispatch);
    } else if (text !== textRef.current) {
      const action = getKeyAction(insertedText || 'Backspace', columnCount);
      if (action) dispatch(action);
    }
    textRef.current = text || INITIAL_TEXT;
    if (text === '') setResetCount(resetCount + 1);
  }

  return (
    <TextInput
      key={resetCount}
      aria-hidden
      autoFocus
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      caretHidden
      contextMenuHidden
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      defaultValue={INITIAL_TEXT}
      onChangeText={handleTextChange}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
