import type { ReactElement, ReactNode } from 'react';
import { Platform, Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { layoutStyles } from '@/src/theme/layout';

interface ToggleProps {
  role: 'checkbox' | 'radio';
  checked: boolean;
  onPress(): void;
  accessibilityLabel?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The pressable base of every checkbox and radio button. */
export function Toggle({
  role,
  checked,
  onPress,
  accessibilityLabel,
  disabled,
  style,
  children,
}: ToggleProps): ReactElement {
  // react-native-web activates only the button role with the space bar.
  const browserProps = Platform.OS === 'web' && {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ' || disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      {...browserProps}
      role={role}
      aria-checked={checked}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && layoutStyles.pressed]}
    >
      {children}
    </Pressable>
  );
}
