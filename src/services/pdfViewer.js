import Pdf from 'react-native-pdf';

const FIT_WIDTH_POLICY = 0;

/** Shows the local file at `uri`. `onPageChange` receives `{pageNumber, pageCount}`. */
const PdfView = ({ uri, onPageChange, onError, style }) => (
  <Pdf
    source={{ uri }}
    trustAllCerts={false}
    fitPolicy={FIT_WIDTH_POLICY}
    style={style}
    onPageChanged={(pageNumber, pageCount) => onPageChange({ pageNumber, pageCount })}
    onError={onError}
  />
);

const pdfViewer = { PdfView };

export default pdfViewer;
