import { useWindowLayout } from '@/hooks/useWindowLayout';

/** In unscaled text points. */
const MIN_WIDTH = 350;

/** Whether a row has room for an icon beside its text and its control. */
export function useHasRowIcons(): boolean {
  const { width, fontScale } = useWindowLayout();
  return width / fontScale >= MIN_WIDTH;
}
