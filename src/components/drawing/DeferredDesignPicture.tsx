import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FrontsPose } from '@core/drawing';
import type { Design } from '@core/types';

import { DesignPicture } from './DesignPicture';

interface DeferredDesignPictureProps<Source> {
  source: Source;
  /** Must return the same object for the same `source`, because pictures are cached by it. */
  getDesign: (source: Source) => Design;
  fronts?: FrontsPose;
}

/**
 * Drawing is the slowest part of a card, so it runs in a deferred render that scrolling and typing
 * can interrupt. Until then, a recycled cell hides its previous drawing.
 */
export function DeferredDesignPicture<Source extends object>({
  source,
  getDesign,
  fronts,
}: DeferredDesignPictureProps<Source>) {
  const drawnSource = useDeferredValue<Source | null>(source, null);
  return (
    <View style={[StyleSheet.absoluteFill, drawnSource !== source && styles.hidden]}>
      {drawnSource && <DesignPicture design={getDesign(drawnSource)} fronts={fronts} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
});
