import type { Dispatch, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/src/components/common/Button';
import { IconButton } from '@/src/components/common/IconButton';
import { pickOption } from '@/src/components/overlays/pickOption';
import { useRunTask } from '@/src/context/foregroundTask';
import type { EditorAction } from '@/src/sysex/editor/editorState';
import type { Inspection } from '@/src/sysex/inspection/inspection';
import { inspectInSlices } from '@/src/sysex/inspection/inspectMessages';
import { formatByteCount, formatInteger, joinDetails } from '@/src/sysex/quantities';
import { colors } from '@/src/theme/colors';

const LIST_LABELS = { title: 'Listing the messages', failureMessage: 'The messages could not be listed.' };

interface MessageSelectorProps {
  messages: readonly Uint8Array[];
  messageIndex: number;
  dispatch: Dispatch<EditorAction>;
}

function pickMessageIndex(
  { messages, patches }: Inspection,
  selectedIndex: number,
): Promise<number | undefined> {
  return pickOption({
    title: 'Messages',
    selectedValue: selectedIndex,
    options: messages.map(({ label, bytes, warnings, patchIndexes }, index) => ({
      value: index,
      label: `${index + 1}. ${label}`,
      detail: joinDetails([
        patchIndexes.length === 1 && patches[patchIndexes[0]].name,
        formatByteCount(bytes.length),
        warnings[0]?.text,
      ]),
    })),
  });
}

export function MessageSelector({ messages, messageIndex, dispatch }: MessageSelectorProps): ReactElement {
  const runTask = useRunTask();
  const selectMessage = (index: number | undefined): void => {
    if (index !== undefined) dispatch({ type: 'select-message', messageIndex: index });
  };

  async function pickMessage(): Promise<void> {
    const inspection = await runTask(LIST_LABELS, (task) => inspectInSlices(messages, task));
    if (inspection) selectMessage(await pickMessageIndex(inspection, messageIndex));
  }

  return (
    <View style={styles.selector}>
      <IconButton
        icon="chevronLeft"
        label="Previous message"
        disabled={messageIndex === 0}
        onPress={() => selectMessage(messageIndex - 1)}
      />
      <Button
        grow
        variant="plain"
        label={`Message ${formatInteger(messageIndex + 1)} of ${formatInteger(messages.length)}`}
        onPress={pickMessage}
      />
      <IconButton
        icon="chevronRight"
        label="Next message"
        disabled={messageIndex === messages.length - 1}
        onPress={() => selectMessage(messageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.card },
});
