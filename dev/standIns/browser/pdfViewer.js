import { useEffect, useState } from 'react';

/** Stored files have no MIME type, and a browser opens its PDF viewer only for one that has. */
const createPdfUrl = async (uri) => {
  const content = await (await fetch(uri)).blob();
  return URL.createObjectURL(new Blob([content], { type: 'application/pdf' }));
};

const PdfView = ({ uri }) => {
  const [pdfUrl, setPdfUrl] = useState(null);

  useEffect(() => {
    createPdfUrl(uri).then(setPdfUrl);
  }, [uri]);

  if (!pdfUrl) return null;

  return (
    <iframe title="PDF" src={`${pdfUrl}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />
  );
};

const pdfViewer = { PdfView };

export default pdfViewer;
