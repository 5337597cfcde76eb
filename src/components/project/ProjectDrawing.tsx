import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { DesignPicture } from '@/components/drawing';
import { Icon } from '@/components/ui';
import { generateDesign } from '@core/project';
import { spacing } from '@core/theme';
import type { Design, ProjectContent } from '@core/types';

/** `DesignPicture` caches by the identity of its design, and a list recycles its cells. */
const designCache = new WeakMap<ProjectContent, Design>();

function getDesign(content: ProjectContent): Design {
  const design = designCache.get(content) ?? generateDesign(content);
  designCache.set(content, design);
  return design;
}

/**
 * Drawing is the slowest part of a card, so it runs in a deferred render that scrolling and typing
 * can interrupt. Until then, a recycled cell hides its previous project's drawing.
 */
export function ProjectDrawing({ content }: { content: ProjectContent }) {
  const drawnContent = useDeferredValue<ProjectContent | null>(content, null);
  if (content.items.length === 0 && !content.settings.room) {
    return (
      <View style={styles.placeholder}>
        <Icon name="cube-outline" size={spacing.xxl} color="fieldBorder" />
      </View>
    );
  }
  return (
    <View style={[StyleSheet.absoluteFill, drawnContent !== content && styles.hidden]}>
      {drawnContent && <DesignPicture design={getDesign(drawnContent)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  hidden: { opacity: 0 },
});
