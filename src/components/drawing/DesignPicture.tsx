import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { parse, SvgAst, type JsxAST } from 'react-native-svg';

import { drawDesign, type FrontsPose } from '@core/drawing';
import type { Design } from '@core/types';

interface DesignPictureProps {
  /** Pictures are cached by the identity of this object. */
  design: Design;
  fronts?: FrontsPose;
}

/** Outlives the component, because a list recycles its cells while it scrolls. */
const pictureCache = new WeakMap<Design, Partial<Record<FrontsPose, JsxAST | null>>>();

function getPicture(design: Design, fronts: FrontsPose): JsxAST | null {
  const pictures = pictureCache.get(design) ?? {};
  pictureCache.set(design, pictures);
  return (pictures[fronts] ??= parse(drawDesign(design, { fronts })));
}

/** A three-quarter drawing of a design that fills its parent. Screen readers skip it. */
export const DesignPicture = memo(function DesignPicture({
  design,
  fronts = 'closed',
}: DesignPictureProps) {
  return (
    <View testID="design-picture" aria-hidden style={styles.picture}>
      <SvgAst ast={getPicture(design, fronts)} override={{ width: '100%', height: '100%' }} />
    </View>
  );
});

const styles = StyleSheet.create({
  picture: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
