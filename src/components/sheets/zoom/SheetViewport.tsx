import { useImperativeHandle, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { IconButton, Toolbar } from '@/components/ui';
import type { ScreenSize } from '@core/drawing';
import { findPanelAt, fitSheet, type RunSheet, type SheetPanel } from '@core/sheetLayout';
import { spacing } from '@core/theme';
import type { DrawingRect } from '@core/types';

import { SheetDrawing } from '../SheetDrawing';
import { describeSheetPicture } from '../SheetPicture';
import {
  FITTED_CAMERA,
  MAX_ZOOM,
  panCamera,
  zoomCamera,
  type CameraBounds,
  type SheetCamera,
} from './sheetCamera';
import { useSheetCamera } from './useSheetCamera';

const MARGIN = spacing.md;
const ZOOM_STEP = 2;
/** The drawn region in viewports. Android draws an SVG into a bitmap, so it has to stay small. */
const CROP_SCALE = 1.5;

export interface SheetViewportHandle {
  /** Moves `panel` to the centre, as far as the zoom allows. */
  centerPanel(panel: SheetPanel): void;
}

interface SheetViewportProps {
  ref: Ref<SheetViewportHandle>;
  sheet: RunSheet;
  size: ScreenSize;
  selectedPanel: SheetPanel | undefined;
  onSelectPanel: (panel: SheetPanel | undefined) => void;
}

/** The region of the zoomed drawing around the viewport's centre. */
function getCrop({ zoom, x, y }: SheetCamera, { viewport, sheet }: CameraBounds): DrawingRect {
  const width = viewport.width * CROP_SCALE;
  const height = viewport.height * CROP_SCALE;
  return {
    x: (sheet.width * zoom - width) / 2 - x,
    y: (sheet.height * zoom - height) / 2 - y,
    width,
    height,
  };
}

/** A sheet to zoom, drag and tap. It is redrawn at each new zoom, so small parts gain their texts. */
export function SheetViewport({
  ref,
  sheet,
  size,
  selectedPanel,
  onSelectPanel,
}: SheetViewportProps) {
  const { boardLayout } = sheet;
  const isUpright =
    size.height > size.width && boardLayout.sheetLengthMm > boardLayout.sheetWidthMm;
  const innerSize = { width: size.width - 2 * MARGIN, height: size.height - 2 * MARGIN };
  const projection = fitSheet(boardLayout, innerSize, isUpright);
  const { width, height } = projection;
  const bounds = { viewport: size, sheet: { width, height }, margin: MARGIN };
  const { camera, cameraStyle, gesture, moveCamera } = useSheetCamera(bounds, (point) =>
    onSelectPanel(findPanelAt(sheet, projection, point)),
  );

  useImperativeHandle(ref, () => ({
    centerPanel({ placement }) {
      const { zoom } = camera;
      const box = projection.projectRectangle(placement);
      const x = ((width - box.width) / 2 - box.x) * zoom;
      const y = ((height - box.height) / 2 - box.y) * zoom;
      moveCamera(panCamera({ ...FITTED_CAMERA, zoom }, { x, y }, bounds));
    },
  }));

  const center = { x: size.width / 2, y: size.height / 2 };
  const zoomBy = (factor: number) => moveCamera(zoomCamera(camera, factor, center, bounds));
  const crop = getCrop(camera, bounds);
  // The drawing already shows `camera`. This undoes it, leaving only the gesture in progress.
  const drawingStyle = {
    left: center.x - crop.width / 2,
    top: center.y - crop.height / 2,
    width: crop.width,
    height: crop.height,
    transform: [{ scale: 1 / camera.zoom }, { translateX: -camera.x }, { translateY: -camera.y }],
  };

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={describeSheetPicture(sheet)}
          collapsable={false}
          style={styles.viewport}
        >
          <Animated.View style={[styles.camera, cameraStyle]}>
            <View style={[styles.drawing, drawingStyle]}>
              <SheetDrawing
                {...sheet}
                width={width * camera.zoom}
                isUpright={isUpright}
                crop={crop}
                highlightedPlacementIndex={selectedPanel?.placementIndex}
              />
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <Toolbar label="Zoom" vertical>
          <IconButton
            icon="add"
            label="Zoom in"
            variant="plain"
            disabled={camera.zoom === MAX_ZOOM}
            onPress={() => zoomBy(ZOOM_STEP)}
          />
          <IconButton
            icon="remove"
            label="Zoom out"
            variant="plain"
            disabled={camera.zoom === 1}
            onPress={() => zoomBy(1 / ZOOM_STEP)}
          />
          <IconButton
            icon="scan-outline"
            label="Fit sheet"
            variant="plain"
            disabled={camera.zoom === 1}
            onPress={() => moveCamera(FITTED_CAMERA)}
          />
        </Toolbar>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  camera: { flex: 1, pointerEvents: 'none' },
  drawing: { position: 'absolute' },
  controls: { position: 'absolute', right: spacing.sm, bottom: MARGIN },
});
