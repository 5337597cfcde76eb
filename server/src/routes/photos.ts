import type { Dependencies } from '../dependencies';
import { endpoints } from '../endpoints';
import { getPhoto, removePhoto, replacePhoto } from '../services/photos';
import { getProjectKey } from './projects';
import { createRoute, type Route } from './route';

export function createPhotoRoutes(dependencies: Dependencies): Route[] {
  return [
    createRoute(endpoints.uploadPhoto, async (input) => ({
      photoUrl: await replacePhoto(dependencies, getProjectKey(input), input.file),
    })),
    createRoute(endpoints.getPhoto, (input) => getPhoto(dependencies, getProjectKey(input))),
    createRoute(endpoints.deletePhoto, (input) => removePhoto(dependencies, getProjectKey(input))),
  ];
}
