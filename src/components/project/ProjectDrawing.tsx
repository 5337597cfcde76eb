import { StyleSheet, View } from 'react-native';

import { DeferredDesignPicture } from '@/components/drawing';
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

export function ProjectDrawing({ content }: { content: ProjectContent }) {
  if (content.items.length === 0 && !content.settings.room) {
    return (
      <View style={styles.placeholder}>
        <Icon name="cube-outline" size={spacing.xxl} color="fieldBorder" />
      </View>
    );
  }
  return <DeferredDesignPicture source={content} getDesign={getDesign} />;
}

const styles = StyleSheet.create({
  placeholder: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
