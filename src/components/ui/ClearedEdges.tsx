import { createContext, use, useMemo, type ReactNode } from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context';

const WindowInsetsContext = createContext<EdgeInsets | null>(null);

/** The window's own insets, for a modal, which also covers the bars around its screen. */
export function useWindowInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  return use(WindowInsetsContext) ?? insets;
}

interface ClearedEdgesProps {
  top?: boolean;
  bottom?: boolean;
  left?: boolean;
  children: ReactNode;
}

/** Zeroes the safe area inset of each edge that a bar already clears for `children`. */
export function ClearedEdges({ top, bottom, left, children }: ClearedEdgesProps) {
  const windowInsets = useWindowInsets();
  const insets = useSafeAreaInsets();
  const remainingInsets = useMemo(
    () => ({
      top: top ? 0 : insets.top,
      bottom: bottom ? 0 : insets.bottom,
      left: left ? 0 : insets.left,
      right: insets.right,
    }),
    [insets, top, bottom, left],
  );
  return (
    <WindowInsetsContext value={windowInsets}>
      <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>
    </WindowInsetsContext>
  );
}
