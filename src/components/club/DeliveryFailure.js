import { View } from 'react-native';

import { getErrorMessage } from '../../utils/errors';
import FailedChangeActions from '../settings/FailedChangeActions';
import Text from '../ui/Text';

/** A message's text is sent even when the upload of its photo fails. */
const describeFailure = ({ op, errorCode }) =>
  `${op === 'upload' ? 'Upload failed' : 'Not sent'}. ${getErrorMessage(errorCode)}`;

/** Shows why a record was not sent, with Retry and Discard. `delivery` is from `useDelivery`. */
const DeliveryFailure = ({ delivery: { failedChange, unsentChanges }, style }) => (
  <View style={style}>
    <Text role="alert" variant="captionStrong" color="danger">
      {describeFailure(failedChange)}
    </Text>
    <FailedChangeActions changes={unsentChanges} retryLabel="Retry" discardLabel="Discard" />
  </View>
);

export default DeliveryFailure;
