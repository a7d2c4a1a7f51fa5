const PdfView = ({ uri }) => <iframe title="PDF" src={uri} style={{ flex: 1, border: 0 }} />;

const pdfViewer = { PdfView };

export default pdfViewer;
