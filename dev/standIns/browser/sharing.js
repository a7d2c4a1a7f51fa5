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
};

export default sharing;
