import { useWindowDimensions } from 'react-native';
import { sizes } from '@/src/theme/layout';

export function useIsWideScreen(): boolean {
  return useWindowDimensions().width >= sizes.wideBreakpoint;
}
