import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;

/** Whether a small screen or large text leaves no room for decorative icons. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
