import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProjectPicture } from '@/components/project';
import { Button, Notice } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useProjectActions } from '@/hooks/useProjects';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { PhotoSource } from '@/services/pickers/pickers';
import { UserFacingError } from '@/services/userFacingError';
import { useServices } from '@/stores/StoresProvider';
import { colors, radii } from '@core/theme';

import type { MenuPageProps } from './menuPage';
import { MenuRow } from './MenuRow';

/**
 * It stays open after a pick. On iOS the picker resolves while it is still sliding away, and a
 * modal cannot be dismissed during that animation.
 */
export function PhotoPage({ project, onClose }: MenuPageProps) {
  const { id, content, photoSource } = project;
  const { pickers } = useServices();
  const { setPhoto } = useProjectActions();
  const { height } = useWindowLayout();
  const isOnline = useIsOnline();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  const settingsRequest = useAsyncAction(pickers.openAppSettings);
  const removal = useAsyncAction(() => setPhoto(id, null));
  const selection = useAsyncAction(async (source: PhotoSource) => {
    const result = await pickers.pickPhoto(source).catch((cause: unknown) => {
      throw new UserFacingError("Couldn't get the photo. Try again, or choose another.", { cause });
    });
    setIsCameraDenied(result.status === 'permissionDenied');
    if (result.status === 'picked') await setPhoto(id, result.jpegUri);
  });
  const error = selection.error ?? removal.error ?? settingsRequest.error;
  const isBusy = selection.isRunning || removal.isRunning;

  return (
    <>
      <View style={[styles.picture, { height: height / 4 }]}>
        <ProjectPicture content={content} photoSource={photoSource} />
      </View>
      {!isOnline && (
        <Notice
          icon="cloud-offline"
          message="A new photo stays on this device until you're back online."
        />
      )}
      {isCameraDenied && (
        <Notice
          tone="warning"
          title="Kerfbench can't use the camera"
          message="Allow the camera in your device's settings, or choose a photo from your library."
          action={{ label: 'Open device settings', onPress: settingsRequest.run }}
        />
      )}
      {error && <Notice tone="danger" message={error} />}
      <MenuRow
        title="Take a photo"
        icon="camera-outline"
        disabled={isBusy}
        onPress={() => selection.run('camera')}
      />
      <MenuRow
        title="Choose from library"
        icon="images-outline"
        disabled={isBusy}
        onPress={() => selection.run('library')}
      />
      {photoSource && (
        <MenuRow
          title="Remove photo"
          icon="close-circle-outline"
          tone="danger"
          disabled={isBusy}
          onPress={removal.run}
        />
      )}
      <Button label="Done" variant="secondary" busy={isBusy} onPress={onClose} />
    </>
  );
}

const styles = StyleSheet.create({
  picture: {
    alignSelf: 'center',
    aspectRatio: 1.14,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
});
