import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { DesignPicture } from '@/components/drawing';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ImageSource } from '@/services/api/accountApi';
import { generateDesign } from '@core/project';
import type { Design, ProjectContent } from '@core/types';

interface ProjectPictureProps {
  content: ProjectContent;
  photoSource?: ImageSource | null;
}

/** `DesignPicture` caches by the identity of its design, and a list recycles its cells. */
const designCache = new WeakMap<ProjectContent, Design>();

function getDesign(content: ProjectContent): Design {
  const design = designCache.get(content) ?? generateDesign(content);
  designCache.set(content, design);
  return design;
}

/** Fills its parent with the project's photo, or with a drawing if no photo can be loaded. */
export function ProjectPicture({ content, photoSource }: ProjectPictureProps) {
  // A change of connectivity changes the key, which retries a photo that failed to load.
  const loadKey = `${photoSource?.uri} ${useIsOnline()}`;
  const [failedLoadKey, setFailedLoadKey] = useState<string>();

  if (!photoSource || loadKey === failedLoadKey) {
    return <DesignPicture design={getDesign(content)} />;
  }
  return (
    <Image
      testID="project-photo"
      alt=""
      source={photoSource}
      recyclingKey={photoSource.uri}
      onError={() => setFailedLoadKey(loadKey)}
      style={StyleSheet.absoluteFill}
    />
  );
}
