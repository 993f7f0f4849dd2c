import { router, useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useReducer, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Screen } from '@/src/components/common/Screen';
import type { LoadedEntryProps } from '@/src/components/entry/EntryMessagesLoader';
import { getEntryHref } from '@/src/components/entry/getEntryHref';
import { promptText } from '@/src/components/overlays/promptText';
import { useRunTask } from '@/src/context/foregroundTask';
import { useSheetStore } from '@/src/context/sheets';
import { showToast } from '@/src/context/toast';
import { useWorkspace } from '@/src/context/workspace';
import { listByteProblems } from '@/src/sysex/editor/byteProblems';
import { createEditorState, reduceEditorState } from '@/src/sysex/editor/editorState';
import { groupDumps } from '@/src/sysex/inspection/dumps';
import { inspectMessages } from '@/src/sysex/inspection/inspectMessages';
import { summarizeMessages } from '@/src/sysex/inspection/summarizeMessages';
import { recognizeMessage } from '@/src/sysex/registry';
import { colors } from '@/src/theme/colors';
import { layoutStyles, spacing } from '@/src/theme/layout';
import { createEntryCopy } from '@/src/workspace/createEntryCopy';
import { MAX_NAME_LENGTH, type NewEntry } from '@/src/workspace/entities';
import { hasProblems } from '@/src/workspace/search/libraryFilters';
import { FieldLine } from './FieldLine';
import { HardwareKeyboard } from './HardwareKeyboard';
import { HexGrid } from './HexGrid';
import { HexKeypad } from './HexKeypad';
import { MessageSelector } from './MessageSelector';
import { ProblemBar } from './ProblemBar';
import { getDraft, useUnsavedEdits } from './useUnsavedEdits';

export const HEX_EDITOR_TITLE = 'Edit hex';
const SIDE_PANEL_WIDTH = 340;
const MIN_GRID_WIDTH = 320;
const MIN_SIXTEEN_COLUMN_WIDTH = 660;

interface HexEditorProps extends LoadedEntryProps {
  initialMessageIndex: number;
  initialOffset: number;
}

function describeCopy({ messages }: NewEntry): string {
  const summary = summarizeMessages(messages.map(({ bytes }) => bytes));
  if (summary.partialCount > 0)
    return 'This copy has errors, so it cannot be sent. The original stays as it is.';
  if (hasProblems({ summary }))
    return 'This copy has warnings, so an instrument may refuse it. The original stays as it is.';
  return 'The original stays as it is.';
}

export function HexEditor({
  entry,
  messages,
  initialMessageIndex,
  initialOffset,
}: HexEditorProps): ReactElement {
  const workspace = useWorkspace();
  const runTask = useRunTask();
  const isFocused = useIsFocused();
  const hasOpenSheet = useSheetStore(({ sheets }) => sheets.length > 0);
  const { width, height } = useWindowDimensions();
  const [savedEntryId, setSavedEntryId] = useState<string | undefined>();
  const [state, dispatch] = useReducer(
    reduceEditorState,
    null,
    () =>
      getDraft(entry.id) ??
      createEditorState(
        messages.map(({ bytes }) => bytes),
        initialMessageIndex,
        initialOffset,
      ),
  );
  // A keystroke inspects only the dump under the cursor, so its cost does not grow with the entry.
  const [dumpsByMessageIndex] = useState(() =>
    groupDumps(state.messages.map(recognizeMessage)).flatMap((dump) =>
      Array.from({ length: dump.messageCount }, () => dump),
    ),
  );

  const hasEdits = state.undoHistory !== null && savedEntryId === undefined;
  const closeEditor = useUnsavedEdits(entry.id, hasEdits ? state : null);

  // Navigation waits for the render in which closing no longer asks.
  useEffect(() => {
    if (savedEntryId === undefined) return;
    router.back();
    router.push(getEntryHref(savedEntryId), { withAnchor: true });
    showToast({ kind: 'success', message: 'Saved as a new entry.' });
  }, [savedEntryId]);

  async function saveCopy(): Promise<void> {
    const copy = createEntryCopy(entry, messages, state.messages, 'edit');
    const name = await promptText({
      title: 'Save a copy',
      label: 'Name',
      initialValue: copy.name,
      maxLength: MAX_NAME_LENGTH,
      hint: describeCopy(copy),
      confirmLabel: 'Save',
    });
    if (name === undefined) return;
    const labels = {
      title: 'Saving',
      failureMessage: 'The copy could not be saved. Your edits are still here.',
    };
    const savedEntry = await runTask(labels, (task) => workspace.addEntry({ ...copy, name }, task));
    setSavedEntryId(savedEntry?.id);
  }

  const { messageIndex, cursorOffset } = state;
  const bytes = state.messages[messageIndex];
  const problems = listByteProblems(bytes);
  const { startIndex, messageCount } = dumpsByMessageIndex[messageIndex];
  const dumpInspection = inspectMessages(state.messages.slice(startIndex, startIndex + messageCount));
  const canSave = hasEdits && state.messages.some((message) => message.length > 0);
  const hasSidePanel = width > height && width >= MIN_GRID_WIDTH + SIDE_PANEL_WIDTH;
  const columnCount = width - (hasSidePanel ? SIDE_PANEL_WIDTH : 0) >= MIN_SIXTEEN_COLUMN_WIDTH ? 16 : 8;

  return (
    <Screen
      wide
      title={HEX_EDITOR_TITLE}
      scroll={false}
      leftAction={{ label: 'Close', icon: 'close', onPress: closeEditor }}
      rightActions={[{ label: 'Save copy', disabled: !canSave, onPress: saveCopy }]}
    >
      {isFocused && !hasOpenSheet && (
        <HardwareKeyboard columnCount={columnCount} byteCount={bytes.length} dispatch={dispatch} />
      )}
      <View style={[layoutStyles.fill, hasSidePanel && styles.columns]}>
        <View style={layoutStyles.fill}>
          {messages.length > 1 && (
            <MessageSelector messages={state.messages} messageIndex={messageIndex} dispatch={dispatch} />
          )}
          <HexGrid state={state} problems={problems} columnCount={columnCount} dispatch={dispatch} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="always"
          style={[styles.panel, hasSidePanel ? styles.sidePanel : styles.bottomPanel]}
          contentContainerStyle={styles.panelContent}
        >
          <ProblemBar
            problems={problems}
            cursorOffset={cursorOffset}
            isMessageEmpty={bytes.length === 0}
            dispatch={dispatch}
          />
          <FieldLine
            inspection={dumpInspection}
            messageIndex={messageIndex - startIndex}
            byteOffset={cursorOffset}
          />
          <HexKeypad
            canUndo={state.undoHistory !== null}
            canRedo={state.redoHistory !== null}
            byteCount={bytes.length}
            dispatch={dispatch}
          />
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  panel: { flexGrow: 0, flexShrink: 0, backgroundColor: colors.bar },
  sidePanel: { width: SIDE_PANEL_WIDTH },
  bottomPanel: { maxHeight: '70%' },
  panelContent: { gap: spacing.tight, padding: spacing.gap },
});
