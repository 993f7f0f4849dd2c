import type { Dispatch, ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/common/AppText';
import { Icon } from '@/src/components/common/Icon';
import { playHaptic } from '@/src/services/haptics';
import type { EditorAction } from '@/src/sysex/editor/editorState';
import { colors } from '@/src/theme/colors';
import type { IconName } from '@/src/theme/icons';
import { layoutStyles, radii, sizes, spacing } from '@/src/theme/layout';
import { openGoToSheet } from './openGoToSheet';
import { openPasteBytesSheet } from './openPasteBytesSheet';

const DIGIT_ROWS = ['0123', '4567', '89AB', 'CDEF'];
const MAX_FONT_SCALE = 1.3;

interface KeyProps {
  label: string;
  icon?: IconName;
  isDigit?: boolean;
  disabled?: boolean;
  onPress(): void;
}

function Key({ label, icon, isDigit, disabled, onPress }: KeyProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={({ pressed }) => [styles.key, isDigit && styles.digitKey, pressed && layoutStyles.pressed]}
    >
      {icon ? (
        <Icon name={icon} tone={disabled ? 'disabled' : 'accent'} size={22} />
      ) : (
        <AppText
          variant={isDigit ? 'monoValue' : 'control'}
          tone={isDigit ? 'text' : 'accent'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {label}
        </AppText>
      )}
    </Pressable>
  );
}

interface HexKeypadProps {
  canUndo: boolean;
  canRedo: boolean;
  byteCount: number;
  dispatch: Dispatch<EditorAction>;
}

export function HexKeypad({ canUndo, canRedo, byteCount, dispatch }: HexKeypadProps): ReactElement {
  const commandRows: KeyProps[][] = [
    [
      { label: 'Undo', icon: 'undo', disabled: !canUndo, onPress: () => dispatch({ type: 'undo' }) },
      { label: 'Redo', icon: 'redo', disabled: !canRedo, onPress: () => dispatch({ type: 'redo' }) },
    ],
    [
      { label: 'Go to', onPress: () => openGoToSheet(byteCount, dispatch) },
      { label: 'Paste', onPress: () => openPasteBytesSheet('', dispatch) },
    ],
    [
      { label: 'Insert', onPress: () => dispatch({ type: 'insert-bytes', bytes: Uint8Array.of(0) }) },
      { label: 'Delete', onPress: () => dispatch({ type: 'delete-byte' }) },
    ],
    [
      {
        label: 'Previous byte',
        icon: 'chevronLeft',
        onPress: () => dispatch({ type: 'move-by', byteCount: -1 }),
      },
      {
        label: 'Next byte',
        icon: 'chevronRight',
        onPress: () => dispatch({ type: 'move-by', byteCount: 1 }),
      },
    ],
  ];
  return (
    <View role="group" aria-label="Keypad" style={styles.keypad}>
      {DIGIT_ROWS.map((digits, rowIndex) => (
        <View key={digits} style={styles.row}>
          {[...digits].map((digit) => (
            <Key
              key={digit}
              label={digit}
              isDigit
              onPress={() => dispatch({ type: 'type-digit', digit: parseInt(digit, 16) })}
            />
          ))}
          {commandRows[rowIndex].map((command) => (
            <Key key={command.label} {...command} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: spacing.tight },
  row: { flexDirection: 'row', gap: spacing.tight },
  key: {
    flex: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  digitKey: { backgroundColor: colors.control },
});
