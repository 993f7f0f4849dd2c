import type { Dispatch, ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { AppText } from '@/src/components/common/AppText';
import type { EditorAction } from '@/src/sysex/editor/editorState';
import { MAX_DATA_BYTE } from '@/src/sysex/framing/statusBytes';
import { formatHexByte, formatHexOffset } from '@/src/sysex/hex';
import { colors, type Tone } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';

export const ROW_HEIGHT = 38;
/** The columns cannot wrap, so the grid follows the system text size only this far. */
const MAX_FONT_SCALE = 1.15;

interface HexCellProps {
  byteOffset: number;
  /** Null at the append position. */
  byte: number | null;
  tone: Tone;
  cursor: 'none' | 'byte' | 'low-nibble';
  dispatch: Dispatch<EditorAction>;
}

function HexCell({ byteOffset, byte, tone, cursor, dispatch }: HexCellProps): ReactElement {
  const digits = byte === null ? '+' : formatHexByte(byte);
  return (
    <Pressable
      role="button"
      aria-label={byte === null ? 'End of message' : `Byte ${formatHexOffset(byteOffset)}: ${digits}`}
      tabIndex={-1}
      onPress={() => dispatch({ type: 'move-to', byteOffset })}
      style={[styles.cell, cursor !== 'none' && styles.cursorCell]}
    >
      <AppText variant="mono" tone={tone} numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {cursor === 'low-nibble' ? digits[0] : digits}
        {cursor === 'low-nibble' && <Text style={styles.pendingDigit}>{digits[1]}</Text>}
      </AppText>
    </Pressable>
  );
}

/** Every prop is a primitive or stable, so that an edit renders only the rows that it changes. */
interface HexRowProps {
  startOffset: number;
  offsetDigitCount: number;
  columnCount: number;
  /** The row's bytes as character codes. It is shorter than columnCount only in the last row. */
  byteCodes: string;
  /** One bit per column. */
  errorMask: number;
  warningMask: number;
  cursorColumn: number | null;
  isLowNibble: boolean;
  dispatch: Dispatch<EditorAction>;
}

function getCellTone(byte: number | null, hasError: boolean, hasWarning: boolean): Tone {
  if (hasError) return 'error';
  if (hasWarning) return 'warning';
  if (byte === null) return 'secondary';
  return byte > MAX_DATA_BYTE ? 'accent' : 'text';
}

export function HexRow({
  startOffset,
  offsetDigitCount,
  columnCount,
  byteCodes,
  errorMask,
  warningMask,
  cursorColumn,
  isLowNibble,
  dispatch,
}: HexRowProps): ReactElement {
  const cursor = isLowNibble ? 'low-nibble' : 'byte';
  return (
    <View style={styles.row}>
      <AppText variant="monoDetail" aria-hidden maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatHexOffset(startOffset, offsetDigitCount)}
      </AppText>
      <View style={styles.cells}>
        {Array.from({ length: columnCount }, (_, column) => {
          if (column > byteCodes.length) return <View key={column} style={styles.cell} />;
          const byte = column < byteCodes.length ? byteCodes.charCodeAt(column) : null;
          return (
            <HexCell
              key={column}
              byteOffset={startOffset + column}
              byte={byte}
              tone={getCellTone(byte, (errorMask & (1 << column)) !== 0, (warningMask & (1 << column)) !== 0)}
              cursor={column === cursorColumn ? cursor : 'none'}
              dispatch={dispatch}
            />
          );
        })}
      </View>
      <AppText variant="monoDetail" aria-hidden maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {byteCodes
          .replace(/[^ -~]/g, '·')
          .padEnd(columnCount)
          .replace(/ /g, '\u00a0')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gap,
  },
  cells: { flex: 1, flexDirection: 'row', alignSelf: 'stretch' },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
    borderWidth: 1,
    borderColor: colors.transparent,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  cursorCell: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  pendingDigit: { color: colors.secondary, textDecorationLine: 'underline' },
});
