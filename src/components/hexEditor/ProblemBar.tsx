import type { Dispatch, ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Button } from '@/src/components/common/Button';
import { StatusLabel } from '@/src/components/common/StatusLabel';
import { pickOption } from '@/src/components/overlays/pickOption';
import { type ByteProblem, MAX_PROBLEM_COUNT } from '@/src/sysex/editor/byteProblems';
import type { EditorAction } from '@/src/sysex/editor/editorState';
import { colors } from '@/src/theme/colors';
import { layoutStyles, radii, sizes, spacing } from '@/src/theme/layout';

interface ProblemBarProps {
  problems: readonly ByteProblem[];
  cursorOffset: number;
  isMessageEmpty: boolean;
  dispatch: Dispatch<EditorAction>;
}

/** Shows the problem under the cursor, or else the first. It keeps its height, so the grid does not jump. */
export function ProblemBar({
  problems,
  cursorOffset,
  isMessageEmpty,
  dispatch,
}: ProblemBarProps): ReactElement {
  if (problems.length === 0) {
    return (
      <View aria-live="polite" style={styles.bar}>
        {isMessageEmpty ? (
          <StatusLabel tone="secondary" label="This message is empty, so the copy leaves it out." />
        ) : (
          <StatusLabel tone="success" label="No problems found" />
        )}
      </View>
    );
  }

  async function pickProblem(): Promise<void> {
    const pickedOffset = await pickOption({
      title: problems.length === MAX_PROBLEM_COUNT ? `First ${MAX_PROBLEM_COUNT} problems` : 'Problems',
      options: problems.map((problem) => ({ value: problem.byteOffset, label: problem.text })),
    });
    if (pickedOffset !== undefined) dispatch({ type: 'move-to', byteOffset: pickedOffset });
  }

  const { severity, text, byteOffset, correctBytes } =
    problems.find((problem) => problem.byteOffset === cursorOffset) ?? problems[0];
  return (
    <View aria-live="polite" style={[styles.bar, styles[severity]]}>
      <Pressable
        role="button"
        aria-label={text}
        accessibilityHint="Moves the cursor to the byte"
        onPress={() => dispatch({ type: 'move-to', byteOffset })}
        style={({ pressed }) => [styles.problem, pressed && layoutStyles.pressed]}
      >
        <StatusLabel tone={severity} label={text} />
      </Pressable>
      {correctBytes && (
        <Button
          variant="plain"
          label="Fix"
          accessibilityLabel="Fix checksum"
          onPress={() => dispatch({ type: 'overwrite-bytes', byteOffset, bytes: correctBytes })}
        />
      )}
      {problems.length > 1 && (
        <Button variant="plain" label={`${problems.length - 1} more`} onPress={pickProblem} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  error: { backgroundColor: colors.errorSurface },
  warning: { backgroundColor: colors.warningSurface },
  problem: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingVertical: spacing.tight },
});
