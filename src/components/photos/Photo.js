import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import useFileUri from '../../hooks/useFileUri';
import useThemedStyles from '../../hooks/useThemedStyles';
import Icon from '../ui/Icon';

/**
 * Shows the photo at a record's file `path`, or a placeholder until it is on the device. With
 * `isTransparent`, the placeholder has no background.
 */
const Photo = ({ path, label = 'Photo', isTransparent = false, style }) => {
  const styles = useThemedStyles(buildStyles);
  const { uri, errorCode } = useFileUri(path);

  return (
    <View style={[styles.frame, !uri && !isTransparent && styles.placeholder, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          // A disk cache would keep a copy after sign-out.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon icon={errorCode ? faCloudArrowDown : faImage} size={24} color="secondaryText" />
      )}
    </View>
  );
};

const buildStyles = ({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  placeholder: { backgroundColor: colors.muted },
});

export default Photo;
