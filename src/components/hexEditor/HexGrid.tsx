import { type Dispatch, type ReactElement, useEffect, useRef, useState } from 'react';
import { VirtualizedList } from 'react-native';
import { Button } from '@/src/components/common/Button';
import type { ByteProblem } from '@/src/sysex/editor/byteProblems';
import type { EditorAction, EditorState } from '@/src/sysex/editor/editorState';
import { formatHexOffset } from '@/src/sysex/hex';
import { HexRow, ROW_HEIGHT } from './HexRow';

/** Scroll views lose precision beyond a few million pixels, so a longer message is shown in pages. */
const PAGE_ROW_COUNT = 65_536;

interface HexGridProps {
  state: EditorState;
  problems: readonly ByteProblem[];
  columnCount: number;
  dispatch: Dispatch<EditorAction>;
}

function getProblemMask(
  problems: readonly ByteProblem[],
  severity: ByteProblem['severity'],
  startOffset: number,
  columnCount: number,
): number {
  let mask = 0;
  for (const problem of problems) {
    const column = problem.byteOffset - startOffset;
    if (problem.severity === severity && column >= 0 && column < columnCount) mask |= 1 << column;
  }
  return mask;
}

/** Rows have one height and are derived from the bytes, so no work depends on the message length. */
export function HexGrid({ state, problems, columnCount, dispatch }: HexGridProps): ReactElement {
  const listRef = useRef<VirtualizedList<number>>(null);
  const scrollOffsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);

  const bytes = state.messages[state.messageIndex];
  const cursorRow = Math.floor(state.cursorOffset / columnCount);
  const firstRow = cursorRow - (cursorRow % PAGE_ROW_COUNT);
  const remainingRowCount = Math.floor(bytes.length / columnCount) + 1 - firstRow;
  const cursorTop = (cursorRow - firstRow) * ROW_HEIGHT;

  // It depends on state so that every action reveals the cursor, also one that does not move it.
  useEffect(() => {
    const distanceAbove = scrollOffsetRef.current - cursorTop;
    const distanceBelow = cursorTop + ROW_HEIGHT - scrollOffsetRef.current - viewportHeight;
    if (viewportHeight === 0 || (distanceAbove <= 0 && distanceBelow <= 0)) return;
    const isJump = Math.max(distanceAbove, distanceBelow) > 2 * ROW_HEIGHT;
    const viewPosition = isJump ? 0.5 : Number(distanceBelow > 0);
    scrollOffsetRef.current = Math.max(0, cursorTop - viewPosition * (viewportHeight - ROW_HEIGHT));
    listRef.current?.scrollToOffset({ offset: scrollOffsetRef.current, animated: false });
  }, [state, cursorTop, viewportHeight]);

  const moveToRow = (row: number): void => dispatch({ type: 'move-to', byteOffset: row * columnCount });
  return (
    <>
      {firstRow > 0 && (
        <Button variant="plain" label="Show earlier bytes" onPress={() => moveToRow(firstRow - 1)} />
      )}
      <VirtualizedList<number>
        ref={listRef}
        role="group"
        aria-label="Bytes"
        tabIndex={0}
        data={bytes}
        getItemCount={() => Math.min(PAGE_ROW_COUNT, remainingRowCount)}
        getItem={(_, index) => (firstRow + index) * columnCount}
        getItemLayout={(_, index) => ({ index, length: ROW_HEIGHT, offset: index * ROW_HEIGHT })}
        keyExtractor={(_, index) => String(index)}
        initialNumToRender={16}
        maxToRenderPerBatch={24}
        windowSize={3}
        keyboardShouldPersistTaps="always"
        scrollEventThrottle={16}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onScroll={(event) => {
          scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
        }}
        ListFooterComponent={
          remainingRowCount > PAGE_ROW_COUNT ? (
            <Button
              variant="plain"
              label="Show later bytes"
              onPress={() => moveToRow(firstRow + PAGE_ROW_COUNT)}
            />
          ) : null
        }
        renderItem={({ item: startOffset }) => {
          const hasCursor = startOffset === cursorRow * columnCount;
          return (
            <HexRow
              startOffset={startOffset}
              offsetDigitCount={formatHexOffset(bytes.length).length}
              columnCount={columnCount}
              byteCodes={String.fromCharCode(...bytes.subarray(startOffset, startOffset + columnCount))}
              errorMask={getProblemMask(problems, 'error', startOffset, columnCount)}
              warningMask={getProblemMask(problems, 'warning', startOffset, columnCount)}
              cursorColumn={hasCursor ? state.cursorOffset - startOffset : null}
              isLowNibble={hasCursor && state.isLowNibble}
              dispatch={dispatch}
            />
          );
        }}
      />
    </>
  );
}
