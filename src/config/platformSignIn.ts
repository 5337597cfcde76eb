import Constants from 'expo-constants';
import * as z from 'zod';

const configSchema = z.object({
  usesAppleSignIn: z.boolean(),
  googleIosClientId: z.string().optional(),
  googleWebClientId: z.string().optional(),
});
export type PlatformSignInConfig = z.infer<typeof configSchema>;

/** The sign-in settings that app.config.ts puts in `extra`. */
export function getPlatformSignInConfig(): PlatformSignInConfig {
  return configSchema.parse(Constants.expoConfig?.extra);
}
