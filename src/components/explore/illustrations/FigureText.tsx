import type { ComponentProps, ReactElement } from 'react';
import { AppText } from '@/src/components/common/AppText';

/** A label inside a drawing. It keeps its size, because the drawing does not grow with the system font. */
export function FigureText(props: ComponentProps<typeof AppText>): ReactElement {
  return <AppText variant="caption" allowFontScaling={false} numberOfLines={1} {...props} />;
}
