import { faFileZipper } from '@fortawesome/free-solid-svg-icons/faFileZipper';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useDispatch } from 'react-redux';

import { SPACING } from '../../constants/layout';
import useAsyncAction from '../../hooks/useAsyncAction';
import { exportAccount } from '../../store/auth/accountThunks';
import { formatFileSize } from '../../utils/fileSizes';
import { joinDetails } from '../../utils/text';
import ListRow from '../ui/ListRow';
import Notice from '../ui/Notice';

const ExportRow = () => {
  const dispatch = useDispatch();
  const [byteCount, setByteCount] = useState(0);
  const { runAction, isRunning, errorMessage } = useAsyncAction(() => {
    setByteCount(0);
    return dispatch(exportAccount(({ bytesWritten }) => setByteCount(bytesWritten)));
  });
  const progressText = joinDetails('Downloading', byteCount > 0 && formatFileSize(byteCount));

  return (
    <>
      <ListRow
        icon={faFileZipper}
        title="Export my data"
        subtitle={isRunning ? progressText : 'All records and photos in one file'}
        aria-busy={isRunning}
        trailing={isRunning && <ActivityIndicator size={18} />}
        onPress={runAction}
      />
      {errorMessage && (
        <View style={styles.error}>
          <Notice tone="danger" action={{ label: 'Retry', onPress: runAction }}>
            {errorMessage}
          </Notice>
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  error: { padding: SPACING.sm, paddingTop: 0 },
});

export default ExportRow;
