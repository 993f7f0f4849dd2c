import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { colors } from '@/src/theme/colors';
import { highlightMatches } from '@/src/workspace/search/highlightMatches';

/** Colours the search words in text. It belongs inside an AppText. */
export function HighlightedText({ text, words }: { text: string; words: readonly string[] }): ReactNode {
  return highlightMatches(text, words).map((run, index) =>
    run.isMatch ? (
      <Text key={index} style={styles.match}>
        {run.text}
      </Text>
    ) : (
      run.text
    ),
  );
}

const styles = StyleSheet.create({
  match: { color: colors.accent },
});
