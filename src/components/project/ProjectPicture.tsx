import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import type { ImageSource } from '@/services/api/accountApi';
import type { ProjectContent } from '@core/types';

import { ProjectDrawing } from './ProjectDrawing';

interface ProjectPictureProps {
  content: ProjectContent;
  photoSource?: ImageSource | null;
}

/** Fills its parent with the project's photo, or with a drawing if no photo can be loaded. */
export function ProjectPicture({ content, photoSource }: ProjectPictureProps) {
  // A change of connectivity changes the key, which retries a photo that failed to load.
  const loadKey = `${photoSource?.uri} ${useIsOnline()}`;
  const [failedLoadKey, setFailedLoadKey] = useState<string>();

  if (!photoSource || loadKey === failedLoadKey) {
    return <ProjectDrawing content={content} />;
  }
  return (
    <Image
      // A late error of the previous source must not count against this one.
      key={photoSource.uri}
      testID="project-photo"
      alt=""
      source={photoSource}
      onError={() => setFailedLoadKey(loadKey)}
      style={StyleSheet.absoluteFill}
    />
  );
}
