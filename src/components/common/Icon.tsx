import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';
import { PixelRatio, Platform, StyleSheet, Text, View } from 'react-native';
import { colors, type Tone } from '@/src/theme/colors';
import { type IconName, ICONS } from '@/src/theme/icons';

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ name, tone = 'text', size = 22 }: IconProps): ReactElement {
  const [ios, material] = ICONS[name];
  const frame = { width: size, height: size };
  // Android draws symbols as text, which the system font scale would enlarge beyond the frame.
  const glyphSize = Platform.OS === 'android' ? size / PixelRatio.getFontScale() : size;
  return (
    <View aria-hidden style={[styles.icon, frame]}>
      <SymbolView
        // The Material Symbols font has outlines only, so the filled star uses the fallback character.
        name={name === 'starFilled' ? { ios } : { ios, android: material, web: material }}
        tintColor={colors[tone]}
        size={glyphSize}
        style={frame}
        fallback={
          <Text
            allowFontScaling={false}
            style={{ color: colors[tone], fontSize: size * 0.95, lineHeight: size }}
          >
            ★
          </Text>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
