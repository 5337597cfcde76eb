import { FILE_TYPES, type ExportContent, type Files } from '@/services/files/files';

/** A browser cannot write a PDF, so a report downloads as the HTML that the phone would print. */
function createDownload(fileName: string, content: ExportContent): File {
  return content.format === 'pdf'
    ? new File([content.html], `${fileName}.html`, { type: 'text/html' })
    : new File([content.text], fileName, { type: FILE_TYPES[content.format].mimeType });
}

/** Downloads each file. The preview has no share sheet. */
export const previewFiles: Files = {
  async saveFile(fileName, content) {
    const download = createDownload(fileName, content);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(download);
    link.download = download.name;
    link.click();
    return { uri: link.href, format: content.format, isInDeviceFiles: true };
  },
  async shareFile() {},
};
