import Pdf from 'react-native-pdf';

const PdfView = ({ uri, onError, style }) => (
  <Pdf source={{ uri }} trustAllCerts={false} style={style} onError={onError} />
);

const pdfViewer = { PdfView };

export default pdfViewer;
