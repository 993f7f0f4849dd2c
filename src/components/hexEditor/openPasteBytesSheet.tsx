import { type Dispatch, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/src/components/common/AppText';
import { Button } from '@/src/components/common/Button';
import { HexTextField } from '@/src/components/forms/HexTextField';
import { openSheet } from '@/src/components/overlays/openSheet';
import { parsePastedBytes } from '@/src/import/hexText/parsePastedBytes';
import type { EditorAction } from '@/src/sysex/editor/editorState';
import { formatHexBytes } from '@/src/sysex/hex';
import { formatCount } from '@/src/sysex/quantities';
import { layoutStyles } from '@/src/theme/layout';

const PREVIEW_BYTE_COUNT = 6;

function PasteBytesForm({
  initialText,
  onSubmit,
}: {
  initialText: string;
  onSubmit(action: EditorAction): void;
}): ReactElement {
  const [text, setText] = useState(initialText);
  const { bytes, reason } = parsePastedBytes(text);
  return (
    <>
      <HexTextField
        label="Bytes to paste at the cursor"
        placeholder="43 00 09"
        value={text}
        error={text.trim() === '' ? null : reason}
        onChangeText={setText}
      />
      {bytes && (
        <AppText variant="monoDetail">{`${formatCount(bytes.length, 'byte')}: ${formatHexBytes(bytes, PREVIEW_BYTE_COUNT)}`}</AppText>
      )}
      <View style={layoutStyles.row}>
        <Button
          grow
          label="Insert"
          disabled={!bytes}
          onPress={() => bytes && onSubmit({ type: 'insert-bytes', bytes })}
        />
        <Button
          grow
          variant="primary"
          label="Overwrite"
          disabled={!bytes}
          onPress={() => bytes && onSubmit({ type: 'overwrite-bytes', bytes })}
        />
      </View>
    </>
  );
}

export async function openPasteBytesSheet(
  initialText: string,
  dispatch: Dispatch<EditorAction>,
): Promise<void> {
  const action = await openSheet<EditorAction>({
    title: 'Paste bytes',
    layout: 'input',
    renderContent: (close) => <PasteBytesForm initialText={initialText} onSubmit={close} />,
  });
  if (action) dispatch(action);
}
