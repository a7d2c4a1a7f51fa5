import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import useFileUri from '../../hooks/useFileUri';
import useThemedStyles from '../../hooks/useThemedStyles';
import { getErrorMessage } from '../../utils/errors';
import Card from '../cards/Card';
import ErrorView from '../ui/ErrorView';
import Icon from '../ui/Icon';

const Placeholder = ({ errorCode, onRetry }) => {
  const styles = useThemedStyles(buildStyles);
  if (!errorCode || !onRetry) {
    return <Icon icon={errorCode ? faCloudArrowDown : faImage} size={24} color="secondaryText" />;
  }

  return (
    <Card style={styles.error}>
      <ErrorView
        title="This photo didn’t load"
        message={getErrorMessage(errorCode)}
        onRetry={onRetry}
      />
    </Card>
  );
};

/**
 * Shows the photo at a record's file `path`, or a placeholder until it is on the device. With
 * `hasRetry`, a failed download shows its error and a Retry button. With `isTransparent`, the
 * placeholder has no background.
 */
const Photo = ({
  path,
  label = 'Photo',
  contentFit = 'cover',
  hasRetry = false,
  isTransparent = false,
  style,
}) => {
  const styles = useThemedStyles(buildStyles);
  const { uri, errorCode, retry } = useFileUri(path);

  return (
    <View style={[styles.frame, !uri && !isTransparent && styles.placeholder, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          contentFit={contentFit}
          // A disk cache would keep a copy after sign-out.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Placeholder errorCode={errorCode} onRetry={hasRetry ? retry : null} />
      )}
    </View>
  );
};

const buildStyles = ({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  error: { margin: SPACING.xl },
  placeholder: { backgroundColor: colors.muted },
});

export default Photo;
