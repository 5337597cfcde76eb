import type { RefObject } from 'react';
import { Dimensions, type View } from 'react-native';

import { createFileName } from '@/services/files/createFileName';
import type { ExportContent, ShareAnchor } from '@/services/files/files';
import { UserFacingError } from '@/services/userFacingError';
import { useServices } from '@/stores/StoresProvider';

import { useToast } from './useToast';

export interface ExportRequest {
  projectName: string;
  /** Follows the project's name in the file name: "cut list". */
  title?: string;
  content: ExportContent;
  /** The view that the iPad's share popover points at. Default: the centre of the window. */
  anchorRef?: RefObject<View | null>;
}

const SAVE_FAILURE_MESSAGE = "Couldn't save the file. Check the free space and try again.";
const SHARE_FAILURE_MESSAGE = "Couldn't open sharing.";

function measureAnchor(view: View | null | undefined): ShareAnchor {
  const windowSize = Dimensions.get('window');
  let anchor = { x: windowSize.width / 2, y: windowSize.height / 2, width: 0, height: 0 };
  // Fabric calls back synchronously.
  view?.measureInWindow((x, y, width, height) => {
    anchor = { x, y, width, height };
  });
  return anchor;
}

/**
 * Returns a function that saves a file to the device's files and then opens the share sheet. It
 * resolves when the sheet closes, and rejects with a `UserFacingError`. Keep a
 * modal that calls it open until then: iOS closes the share sheet with the modal beneath it.
 */
export function useExport(): (request: ExportRequest) => Promise<void> {
  const { files, haptics } = useServices();
  const showToast = useToast();

  return async ({ projectName, title, content, anchorRef }) => {
    const fileName = createFileName(projectName, `${title ? ` ${title}` : ''}.${content.format}`);
    const file = await files.saveFile(fileName, content).catch((cause: unknown) => {
      throw new UserFacingError(SAVE_FAILURE_MESSAGE, { cause });
    });
    const formatName = content.format === 'json' ? 'Project' : content.format.toUpperCase();
    const outcome = file.isInDeviceFiles
      ? `${formatName} saved to your files.`
      : 'No copy was saved to your files, because no folder was chosen.';

    if (file.isInDeviceFiles) haptics.playFeedback('success');
    await files.shareFile(file, measureAnchor(anchorRef?.current)).catch((cause: unknown) => {
      throw new UserFacingError(`${SHARE_FAILURE_MESSAGE} ${outcome}`, { cause });
    });
    showToast(outcome, file.isInDeviceFiles ? 'success' : 'danger');
  };
}
