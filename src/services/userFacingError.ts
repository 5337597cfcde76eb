/** An expected failure. Only the `message` of this class is written for the user and shown. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}
