export const VIEWER_PATH = '/view';

/** The token is in the fragment, so the request for the page does not carry it. */
export function getShareUrl(apiBaseUrl: string, token: string): string {
  return `${apiBaseUrl}${VIEWER_PATH}#${token}`;
}
