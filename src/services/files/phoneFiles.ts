import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { clearExportDirectory, getExportDirectory } from './androidExportDirectory';
import { FILE_TYPES, type ExportContent, type Files, type SavedFile } from './files';

async function writeContent(file: File, content: ExportContent): Promise<void> {
  if (content.format !== 'pdf') return file.write(content.text);

  const { widthPt, heightPt, marginPt } = content.page;
  const { uri } = await printToFileAsync({
    html: content.html,
    width: widthPt,
    height: heightPt,
    // iOS only. Android reads the same margins from the document's @page rule.
    margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
    // Android would otherwise apply the system's text size to the pages.
    textZoom: 100,
  });
  await new File(uri).move(file, { overwrite: true });
}

/** "List.csv" or, when that exists, the first unused of "List (2).csv", "List (3).csv" and so on. */
function findUnusedDocument(fileName: string): File {
  let file = new File(Paths.document, fileName);
  for (let copyNumber = 2; file.exists; copyNumber += 1) {
    file = new File(Paths.document, fileName.replace(/\.\w+$/, ` (${copyNumber})$&`));
  }
  return file;
}

/** The Files app shows the document directory, because app.config.ts enables file sharing. */
async function saveOnIos(fileName: string, content: ExportContent): Promise<SavedFile> {
  const file = findUnusedDocument(fileName);
  await writeContent(file, content);
  return { uri: file.uri, format: content.format, isInDeviceFiles: true };
}

/** The app's directories are private, and sharing takes only their files, so this writes twice. */
async function saveOnAndroid(fileName: string, content: ExportContent): Promise<SavedFile> {
  const { format } = content;
  const privateFile = new File(Paths.cache, fileName);
  await writeContent(privateFile, content);

  const directory = await getExportDirectory();
  try {
    directory?.createFile(fileName, FILE_TYPES[format].mimeType).write(await privateFile.bytes());
  } catch (error) {
    // The directory may be full or read-only, so the next export asks for one again.
    await clearExportDirectory();
    throw error;
  }
  return { uri: privateFile.uri, format, isInDeviceFiles: directory !== null };
}

export const phoneFiles: Files = {
  saveFile: Platform.OS === 'android' ? saveOnAndroid : saveOnIos,
  shareFile({ uri, format }, anchor) {
    const { mimeType, uti } = FILE_TYPES[format];
    return shareAsync(uri, { mimeType, UTI: uti, anchor });
  },
};
