import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import ZoomableImage from './ZoomableImage';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import useFileUri from '../../hooks/useFileUri';
import { getErrorMessage } from '../../utils/errors';
import Card from '../cards/Card';
import ErrorView from '../ui/ErrorView';

/** Fills its parent with the zoomable photo at `path`, or with the state of its download. */
const PhotoPage = ({ path }) => {
  const { colors } = useTheme();
  const { uri, errorCode, retryLoad } = useFileUri(path);
  if (uri) return <ZoomableImage uri={uri} label="Photo" />;

  return (
    <View style={styles.placeholder}>
      {errorCode ? (
        <Card>
          <ErrorView
            title="This photo didn't load"
            message={getErrorMessage(errorCode)}
            onRetry={retryLoad}
          />
        </Card>
      ) : (
        <ActivityIndicator size={32} color={colors.onBrand} aria-label="Loading" />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  placeholder: { flex: 1, justifyContent: 'center', padding: SPACING.xl },
});

export default PhotoPage;
