import { accountEndpoints } from './account';
import { authEndpoints } from './auth';
import { entitlementEndpoints } from './entitlement';
import { healthEndpoints } from './health';
import { photoEndpoints } from './photos';
import { projectEndpoints } from './projects';
import { shareEndpoints } from './share';
import { usageEndpoints } from './usage';

export const endpoints = {
  ...healthEndpoints,
  ...authEndpoints,
  ...accountEndpoints,
  ...projectEndpoints,
  ...photoEndpoints,
  ...shareEndpoints,
  ...entitlementEndpoints,
  ...usageEndpoints,
};
