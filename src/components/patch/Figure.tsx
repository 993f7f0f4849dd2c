import { useIsFocused } from 'expo-router';
import { useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/common/AppText';
import { Button } from '@/src/components/common/Button';
import { useAsyncValue } from '@/src/hooks/useAsyncValue';
import type { Drawing } from './drawing';
import { loadSkia } from './loadSkia';

export interface FigureContent {
  drawing: Drawing;
  /** Absolutely positioned text over the drawing. */
  labels: ReactNode;
}

interface FigureProps {
  /** The text alternative. It is shown when Skia cannot be loaded. */
  description: string;
  createContent(width: number): FigureContent;
}

/** Used until the first layout, to reserve the figure's height. */
const ESTIMATED_WIDTH = 330;

async function loadDrawingComponent(): Promise<ComponentType<Drawing>> {
  await loadSkia();
  return (await import('./SkiaDrawing')).default;
}

export function Figure({ description, createContent }: FigureProps): ReactElement {
  const [width, setWidth] = useState<number | null>(null);
  const component = useAsyncValue(null, loadDrawingComponent);
  // A browser lays out a covered screen at zero size, for which Skia cannot create a surface.
  const isVisible = useIsFocused() || Platform.OS !== 'web';

  if (component.status === 'error') {
    return (
      <>
        <AppText>{description}</AppText>
        <Button variant="plain" label="The drawing did not load. Try again" onPress={component.retry} />
      </>
    );
  }
  const { drawing, labels } = createContent(width ?? ESTIMATED_WIDTH);
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      aria-busy={component.status === 'loading'}
      style={{ height: drawing.height }}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {component.status === 'ready' && width !== null && isVisible && (
        <View aria-hidden style={styles.content}>
          <component.value {...drawing} />
          {labels}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { position: 'absolute', pointerEvents: 'none' },
});
