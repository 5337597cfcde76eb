/** At 4 UTF-8 bytes each, this leaves room for a suffix within the 255 bytes of a file name. */
const MAX_NAME_CODE_POINTS = 50;
const FALLBACK_NAME = 'Project';
/** Control characters, and those that a file system or java.net.URI refuses. */
const UNSAFE_CHARACTERS = /[\p{Cc}<>:"/\\|?*%#^[\]{}`]/gu;

/** "Kitchen cut list.csv": valid on iOS, Android, Windows and macOS for any `projectName`. */
export function createFileName(projectName: string, suffix: string): string {
  const safeName = projectName
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    // A leading dot would hide the file.
    .replace(/^[. ]+/, '');
  const shortName = [...safeName].slice(0, MAX_NAME_CODE_POINTS).join('').trim();
  return (shortName || FALLBACK_NAME) + suffix;
}
