import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { DOCUMENT_TYPES } from '../../../constants/club';
import { CARD_PADDING, SPACING } from '../../../constants/layout';
import { describeDocumentFile } from '../../../domain/club/documents';
import useDelivery from '../../../hooks/useDelivery';
import { selectSyncState } from '../../../store/sync/syncSlice';
import { formatShortDate } from '../../../utils/dates';
import { formatNumber } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import ListRow from '../../ui/ListRow';
import ProgressBar from '../../ui/ProgressBar';
import DeliveryFailure from '../DeliveryFailure';

/** Selects the uploaded fraction of the file at `path`, or null unless it is being uploaded. */
const selectUploadFraction = (state, path) => {
  const { uploadProgress } = selectSyncState(state);
  return uploadProgress?.filePath === path ? uploadProgress.fraction : null;
};

const describeUpload = (fraction) =>
  fraction === null
    ? 'Waiting to upload'
    : `Uploading ${formatNumber(fraction, { style: 'percent' })}`;

const DocumentRow = ({ document }) => {
  const navigation = useNavigation();
  const delivery = useDelivery(document.id);
  const uploadFraction = useSelector((state) => selectUploadFraction(state, document.path));
  const isUploadPending =
    delivery.isSending && delivery.unsentChanges.some(({ op }) => op === 'upload');

  return (
    <>
      <ListRow
        icon={DOCUMENT_TYPES[document.mime].icon}
        title={document.title}
        subtitle={joinDetails(
          describeDocumentFile(document),
          isUploadPending ? describeUpload(uploadFraction) : formatShortDate(document.createdAt),
        )}
        hasChevron
        onPress={() => navigation.navigate('ClubDocument', { documentId: document.id })}
      />
      {isUploadPending && (
        <View style={styles.status}>
          <ProgressBar label={`Upload of ${document.title}`} progress={uploadFraction ?? 0} />
        </View>
      )}
      {delivery.failedChange && <DeliveryFailure delivery={delivery} style={styles.status} />}
    </>
  );
};

const styles = StyleSheet.create({
  status: { paddingHorizontal: CARD_PADDING, paddingBottom: SPACING.md },
});

export default memo(DocumentRow);
