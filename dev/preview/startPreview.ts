import type { Services } from '@/services/services';

import { emulateFontScale } from './emulateFontScale';
import { patchReactNativeWeb } from './patchReactNativeWeb';
import { createPreviewConnectivity } from './previewConnectivity';
import { previewFiles } from './previewFiles';
import { previewLinkSharing } from './previewLinkSharing';
import { previewPhotoFiles } from './previewPhotoFiles';
import { previewPickers } from './previewPickers';
import { previewTokenStorage } from './previewTokenStorage';

/** Prepares the browser, and returns stand-ins for the phone services that do not work in it. */
export function startPreview(): Partial<Services> {
  patchReactNativeWeb();
  emulateFontScale();
  return {
    tokenStorage: previewTokenStorage,
    photoFiles: previewPhotoFiles,
    linkSharing: previewLinkSharing,
    pickers: previewPickers,
    files: previewFiles,
    connectivity: createPreviewConnectivity(),
  };
}
