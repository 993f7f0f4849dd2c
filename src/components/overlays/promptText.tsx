import { type ReactElement, useState } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { Button } from '@/src/components/common/Button';
import { TextField } from '@/src/components/common/TextField';
import { setSheetHasUnsavedInput } from '@/src/context/sheets';
import { openSheet } from './openSheet';

interface PromptOptions {
  title: string;
  label: string;
  confirmLabel: string;
  initialValue?: string;
  hint?: string;
  maxLength?: number;
  /** Monospace and without autocorrection, for patch names and bytes. */
  mono?: boolean;
  /** Returns the message for an unacceptable text, or null. Blank text is always refused. */
  validate?(text: string): string | null;
}

function PromptForm({
  options,
  onSubmit,
}: {
  options: PromptOptions;
  onSubmit(text: string): void;
}): ReactElement {
  const { label, confirmLabel, initialValue = '', hint, maxLength, mono, validate } = options;
  const [text, setText] = useState(initialValue);
  const trimmedText = text.trim();
  const error = trimmedText === '' ? null : validate?.(trimmedText);
  const isValid = trimmedText !== '' && !error;
  return (
    <>
      <TextField
        label={label}
        value={text}
        error={error}
        mono={mono}
        maxLength={maxLength}
        autoCorrect={!mono}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={(nextText) => {
          setText(nextText);
          setSheetHasUnsavedInput(nextText !== initialValue && nextText !== '');
        }}
        onSubmitEditing={() => isValid && onSubmit(trimmedText)}
      />
      {hint ? <AppText variant="detail">{hint}</AppText> : null}
      <Button
        variant="primary"
        label={confirmLabel}
        disabled={!isValid}
        onPress={() => onSubmit(trimmedText)}
      />
    </>
  );
}

/** Asks for one line of text. Resolves to the trimmed text, or to undefined when the sheet is dismissed. */
export function promptText(options: PromptOptions): Promise<string | undefined> {
  return openSheet<string>({
    title: options.title,
    layout: 'input',
    renderContent: (close) => <PromptForm options={options} onSubmit={close} />,
  });
}
