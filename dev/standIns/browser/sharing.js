import { buildDownloadError } from '../../../src/services/downloadError';

const downloadUrl = (url, fileName) =>
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();

const createContentUrl = ({ mimeType, content, encoding }) =>
  encoding === 'base64'
    ? `data:${mimeType};base64,${content}`
    : URL.createObjectURL(new Blob([content], { type: mimeType }));

/** Downloads what a phone would pass to the share sheet. */
const sharing = {
  shareText: (content) =>
    sharing.shareFile({ fileName: 'message.txt', mimeType: 'text/plain', content }),

  shareFile: async (file) => downloadUrl(file.sourceUri ?? createContentUrl(file), file.fileName),

  shareDownload: async ({ url, fileName, headers, signal }) => {
    const response = await fetch(url, { headers, signal }).catch((error) => {
      throw buildDownloadError(error.message);
    });
    if (!response.ok) throw buildDownloadError(`response has status ${response.status}`);
    downloadUrl(URL.createObjectURL(await response.blob()), fileName);
  },

  clearCache: async () => {},
};

export default sharing;
