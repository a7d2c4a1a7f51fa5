import { View } from 'react-native';

import { getErrorMessage } from '../../utils/errors';
import FailedChangeActions from '../settings/FailedChangeActions';
import Text from '../ui/Text';

/** Shows why a record was not sent, with Retry and Discard. `delivery` is from `useDelivery`. */
const DeliveryFailure = ({ delivery: { failedChange, unsentChanges }, style }) => (
  <View style={style}>
    <Text role="alert" variant="captionStrong" color="danger">
      {`Not sent. ${getErrorMessage(failedChange.errorCode)}`}
    </Text>
    <FailedChangeActions changes={unsentChanges} retryLabel="Retry" discardLabel="Discard" />
  </View>
);

export default DeliveryFailure;
