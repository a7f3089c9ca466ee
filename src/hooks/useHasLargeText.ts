import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 280;

/** Whether the text is so large that long words need the screen's full width. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
