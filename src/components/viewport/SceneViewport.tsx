import { LinearGradient } from 'expo-linear-gradient';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type LayoutChangeEvent,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { DesignPicture } from '@/components/drawing';
import { useServices } from '@/stores/StoresProvider';
import type { ScreenInsets, ViewName } from '@core/drawing';
import type { SceneController, SceneViewState } from '@core/scene';
import { colors, spacing } from '@core/theme';
import type { Design, LengthDisplay } from '@core/types';

import { CAMERA_ACTIONS } from './cameraActions';
import { DimensionOverlay } from './DimensionOverlay';
import { SceneCanvas } from './SceneCanvas';
import { useCameraGesture, type GestureOptions } from './useCameraGesture';
import { useSceneController } from './useSceneController';
import { SceneControllerContext } from './useSceneProjection';

/** Screen points are measured from the viewport's top left corner. */
export type SceneViewportHandle = Omit<SceneController, 'setInputs' | 'setSurface'>;

interface SceneViewportProps extends GestureOptions {
  ref?: Ref<SceneViewportHandle>;
  design: Design;
  accessibilityLabel: string;
  viewState?: SceneViewState;
  /** What headers, toolbars and sheets cover. The design is fitted into the rest. */
  insets?: ScreenInsets;
  /** Shows dimension lines in this unit. */
  dimensions?: LengthDisplay | null;
  /** Whether the framing follows the design. Turn it off while an item is dragged. */
  autoFit?: boolean;
  /** Also called with `threeQuarter` when a drag turns a front, side or top view. */
  onViewChange?: (viewName: ViewName) => void;
  /** Overlays, which can follow the camera with `useSceneProjection`. */
  children?: ReactNode;
}

const ACCESSIBILITY_ACTIONS = CAMERA_ACTIONS.map(({ name, label }) => ({ name, label }));

/** Keeps a header's text legible when the design is zoomed in behind it. */
const HEADER_SCRIM = {
  colors: [colors.viewportTop, `${colors.viewportTop}E0`, `${colors.viewportTop}00`],
  locations: [0, 0.75, 1],
} as const;

/** The 3D view of a design. It fills its parent, and shows a drawing where GL fails. */
export function SceneViewport({
  ref,
  design,
  accessibilityLabel,
  viewState = {},
  insets = {},
  dimensions = null,
  autoFit = true,
  onViewChange,
  children,
  ...gestureOptions
}: SceneViewportProps) {
  const controller = useSceneController({ design, viewState, insets, dimensions, autoFit });
  const gesture = useCameraGesture(controller, gestureOptions);
  const { crashReporter } = useServices();
  const [hasGlFailed, setHasGlFailed] = useState(false);

  useImperativeHandle(ref, () => controller, [controller]);

  useEffect(() => {
    let viewName = controller.getView();
    return controller.subscribe(() => {
      if (controller.getView() === viewName) return;
      viewName = controller.getView();
      onViewChange?.(viewName);
    });
  }, [controller, onViewChange]);

  const handleGlError = useCallback(
    (error: unknown) => {
      crashReporter.recordError(error);
      setHasGlFailed(true);
    },
    [crashReporter],
  );

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    controller.setInputs({ size: { width: layout.width, height: layout.height } });

  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent) =>
    CAMERA_ACTIONS.find(({ name }) => name === nativeEvent.actionName)?.applyAction(controller);

  return (
    <LinearGradient colors={[colors.viewportTop, colors.viewportBottom]} style={styles.backdrop}>
      <GestureDetector gesture={gesture}>
        <View
          testID="scene-viewport"
          accessible
          role="img"
          aria-label={accessibilityLabel}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onLayout={handleLayout}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {hasGlFailed ? (
            <View style={[StyleSheet.absoluteFill, insets]}>
              <DesignPicture design={design} fronts={viewState.openAmount ? 'open' : 'closed'} />
            </View>
          ) : (
            <SceneCanvas controller={controller} onError={handleGlError} />
          )}
        </View>
      </GestureDetector>
      {dimensions && !hasGlFailed && <DimensionOverlay controller={controller} />}
      <LinearGradient
        {...HEADER_SCRIM}
        style={[styles.scrim, { height: (insets.top ?? 0) + spacing.md }]}
      />
      <SceneControllerContext value={controller}>{children}</SceneControllerContext>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
