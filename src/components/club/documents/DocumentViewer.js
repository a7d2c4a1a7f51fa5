import { useState } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { DOCUMENT_TYPES } from '../../../constants/club';
import { SPACING } from '../../../constants/layout';
import { useServices } from '../../../contexts/ServicesContext';
import { describeDocumentFile } from '../../../domain/club/documents';
import useThemedStyles from '../../../hooks/useThemedStyles';
import { getErrorMessage } from '../../../utils/errors';
import ScreenScrollView from '../../layout/ScreenScrollView';
import ZoomableImage from '../../photos/ZoomableImage';
import Badge from '../../ui/Badge';
import ErrorView from '../../ui/ErrorView';
import Text from '../../ui/Text';

const UNREADABLE_MESSAGE = 'The file is damaged or has a password. Share it to try another app.';

/** Shows a PDF or an image. `file` is the result of `useFileUri` for the document's path. */
const DocumentViewer = ({ document, file }) => {
  const styles = useThemedStyles(buildStyles);
  const { PdfView } = useServices().pdfViewer;
  const [page, setPage] = useState(null);
  const [isUnreadable, setIsUnreadable] = useState(false);
  const handleError = () => setIsUnreadable(true);

  const handleRetry = () => {
    setIsUnreadable(false);
    file.retryLoad();
  };

  if (isUnreadable || file.errorCode) {
    return (
      <ScreenScrollView>
        <ErrorView
          title="Can't open this document"
          message={isUnreadable ? UNREADABLE_MESSAGE : getErrorMessage(file.errorCode)}
          onRetry={handleRetry}
        />
      </ScreenScrollView>
    );
  }
  if (!file.uri) {
    return (
      <View style={styles.loading}>
        <ActivityIndicator size={32} aria-label="Loading" />
        <Text color="secondaryText">{describeDocumentFile(document)}</Text>
      </View>
    );
  }
  return (
    <View style={styles.viewer}>
      {DOCUMENT_TYPES[document.mime].isImage ? (
        <ZoomableImage uri={file.uri} label={document.title} onError={handleError} />
      ) : (
        <PdfView
          uri={file.uri}
          style={styles.viewer}
          onPageChange={setPage}
          onError={handleError}
        />
      )}
      {page && (
        <Badge
          label={`${page.pageNumber} of ${page.pageCount}`}
          tone="onPhoto"
          style={styles.pageBadge}
        />
      )}
    </View>
  );
};

const buildStyles = ({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.muted },
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  pageBadge: {
    position: 'absolute',
    top: SPACING.md,
    left: SPACING.md,
    backgroundColor: colors.scrimStrong,
  },
});

export default DocumentViewer;
