import BottomSheet, { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { InputContext, Touchable, type InputProps } from '@/components/ui';
import { useIsPro } from '@/hooks/useAccess';
import { useBackButton } from '@/hooks/useBackButton';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { colors, radii, shadows, sizes, spacing } from '@core/theme';

import { getSheetHeights, GRABBER_HEIGHT, SHEET_INDEX, TOOLBAR_HEIGHT } from './layoutMetrics';
import { PaneBody, PaneFooter, type PaneSlots } from './PaneBody';

const SHEET_INPUT_CONTEXT = { Input: BottomSheetTextInput as ComponentType<InputProps> };
/** What a press on the grabber does at each `SHEET_INDEX`. */
const GRABBER_LABELS = ['Show controls', 'Expand controls', 'Hide controls'];
/** Beyond the thresholds of the sliders and the scroll view, so that those activate first. */
const DRAG_OFFSETS: [number, number] = [-20, 20];

interface ControlSheetProps extends PaneSlots {
  /** The sheet stays below this offset, also when the keyboard lifts it. */
  top: number;
  toolbar: ReactNode;
  /** Receives the height that the footer, the sheet and the toolbar cover. */
  onInsetChange: (inset: number) => void;
}

export function ControlSheet({
  top,
  toolbar,
  onInsetChange,
  footer,
  prefersCollapsed = false,
  ...bodySlots
}: ControlSheetProps) {
  const { height: windowHeight, fontScale } = useWindowLayout();
  const hasUpgradeRow = !useIsPro();
  const sheetRef = useRef<BottomSheet>(null);
  const [initialIndex] = useState(prefersCollapsed ? SHEET_INDEX.collapsed : SHEET_INDEX.medium);
  const [index, setIndex] = useState<number>(initialIndex);
  const [footerHeight, setFooterHeight] = useState<number>(sizes.button);
  const [areaHeight, setAreaHeight] = useState(windowHeight - top - footerHeight);

  const heights = useMemo(
    () => getSheetHeights(areaHeight, fontScale, hasUpgradeRow),
    [areaHeight, fontScale, hasUpgradeRow],
  );
  const mediumHeight = heights[SHEET_INDEX.medium];
  const isExpanded = index === SHEET_INDEX.expanded;
  const inset = footerHeight + (heights[index] ?? mediumHeight) + (isExpanded ? 0 : TOOLBAR_HEIGHT);
  useLayoutEffect(() => onInsetChange(inset), [inset, onInsetChange]);

  function handleIndexChange(newIndex: number) {
    // The index is -1 while the keyboard holds the sheet away from its snap points.
    if (newIndex >= 0) setIndex(newIndex);
  }

  const restoreSheet = () => sheetRef.current?.snapToIndex(SHEET_INDEX.medium);
  useBackButton(isExpanded, restoreSheet);
  const revealContent = useEffectEvent(() => {
    if (prefersCollapsed) sheetRef.current?.snapToIndex(SHEET_INDEX.collapsed);
    else if (index === SHEET_INDEX.collapsed) restoreSheet();
  });
  useEffect(() => revealContent(), [bodySlots.contentKey, prefersCollapsed]);

  const sheetTop = useSharedValue(areaHeight - heights[initialIndex]);
  const visibleHeightStyle = useAnimatedStyle(() => ({
    height: Math.max(areaHeight - sheetTop.get(), mediumHeight),
  }));
  // The toolbar follows the sheet up to its medium height. An expanded sheet covers it.
  const toolbarStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: Math.max(sheetTop.get(), areaHeight - mediumHeight) - TOOLBAR_HEIGHT },
    ],
  }));

  return (
    <View testID="control-sheet" style={[styles.frame, { marginTop: top }]}>
      {/* A screen that is not in front can report a height of 0. */}
      <View
        style={styles.frame}
        onLayout={({ nativeEvent }) => setAreaHeight(nativeEvent.layout.height || areaHeight)}
      >
        <Animated.View style={[styles.toolbar, toolbarStyle]}>{toolbar}</Animated.View>
        <BottomSheet
          ref={sheetRef}
          index={initialIndex}
          snapPoints={heights}
          animatedPosition={sheetTop}
          onAnimate={(_fromIndex, toIndex) => handleIndexChange(toIndex)}
          onChange={handleIndexChange}
          animateOnMount={false}
          enableDynamicSizing={false}
          enableOverDrag={false}
          activeOffsetY={DRAG_OFFSETS}
          failOffsetX={DRAG_OFFSETS}
          keyboardBehavior="interactive"
          keyboardBlurBehavior="restore"
          android_keyboardInputMode="adjustPan"
          enableBlurKeyboardOnGesture
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={null}
          backgroundComponent={null}
          style={styles.sheet}
        >
          <Animated.View style={[styles.content, visibleHeightStyle]}>
            <Touchable
              aria-label={GRABBER_LABELS[index]}
              hitSlop={spacing.md}
              onPress={() => sheetRef.current?.snapToIndex((index + 1) % heights.length)}
              style={styles.grabberTarget}
            >
              <View style={styles.grabber} />
            </Touchable>
            <InputContext value={SHEET_INPUT_CONTEXT}>
              <PaneBody {...bodySlots} />
            </InputContext>
          </Animated.View>
        </BottomSheet>
      </View>
      <PaneFooter
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height || footerHeight)}
      >
        {footer}
      </PaneFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, pointerEvents: 'box-none' },
  toolbar: { alignSelf: 'center' },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  content: { flexShrink: 1 },
  grabberTarget: { height: GRABBER_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  grabber: {
    width: spacing.xxxl,
    height: spacing.xs + 1,
    borderRadius: radii.round,
    backgroundColor: colors.grabber,
  },
});
