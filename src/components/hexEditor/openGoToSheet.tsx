import { type Dispatch, type ReactElement, useState } from 'react';
import { Button } from '@/src/components/common/Button';
import { SegmentedControl } from '@/src/components/common/SegmentedControl';
import { TextField } from '@/src/components/common/TextField';
import { openSheet } from '@/src/components/overlays/openSheet';
import type { EditorAction } from '@/src/sysex/editor/editorState';
import { formatHexOffset, parseOffset } from '@/src/sysex/hex';

const RADIX_OPTIONS = [
  { value: 16, label: 'Hexadecimal' },
  { value: 10, label: 'Decimal' },
] as const;

function GoToForm({
  byteCount,
  onSubmit,
}: {
  byteCount: number;
  onSubmit(byteOffset: number): void;
}): ReactElement {
  const [text, setText] = useState('');
  const [radix, setRadix] = useState<10 | 16>(16);
  const lastOffset = Math.max(0, byteCount - 1);
  const byteOffset = parseOffset(text, radix);
  const isValid = byteOffset !== null && byteOffset <= lastOffset;
  const range = `0 to ${radix === 16 ? formatHexOffset(lastOffset) : lastOffset}`;
  const submitOffset = (): void => {
    if (isValid) onSubmit(byteOffset);
  };
  return (
    <>
      <SegmentedControl label="Number system" options={RADIX_OPTIONS} value={radix} onChange={setRadix} />
      <TextField
        label="Offset"
        placeholder={range}
        value={text}
        error={isValid || text.trim() === '' ? null : `Enter an offset from ${range}.`}
        mono
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        inputMode={radix === 10 ? 'numeric' : 'text'}
        enterKeyHint="go"
        onChangeText={setText}
        onSubmitEditing={submitOffset}
      />
      <Button variant="primary" label="Go" disabled={!isValid} onPress={submitOffset} />
    </>
  );
}

export async function openGoToSheet(byteCount: number, dispatch: Dispatch<EditorAction>): Promise<void> {
  const byteOffset = await openSheet<number>({
    title: 'Go to offset',
    layout: 'input',
    renderContent: (close) => <GoToForm byteCount={byteCount} onSubmit={close} />,
  });
  if (byteOffset !== undefined) dispatch({ type: 'move-to', byteOffset });
}
