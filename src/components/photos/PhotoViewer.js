import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useRef, useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import PhotoPage from './PhotoPage';
import { SPACING } from '../../constants/layout';
import useThemedStyles from '../../hooks/useThemedStyles';
import Overlay from '../modals/Overlay';
import IconButton from '../ui/IconButton';
import Text from '../ui/Text';

const PAGE_HEIGHT_RATIO = 0.72;

/** Shows `paths` full screen, one per page. */
const PhotoViewer = ({ paths, initialIndex = 0, onClose }) => {
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const pageSize = { width, height: height * PAGE_HEIGHT_RATIO };
  const listRef = useRef(null);
  const [isVisible, setIsVisible] = useState(true);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const dismissViewer = () => setIsVisible(false);
  const showPage = (index) => listRef.current.scrollToIndex({ index });

  return (
    <Overlay
      label="Photos"
      animation="fade"
      isVisible={isVisible}
      onDismiss={dismissViewer}
      onHidden={onClose}
    >
      <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <IconButton icon={faXmark} label="Close" style={styles.close} onPress={dismissViewer} />
        <FlatList
          ref={listRef}
          data={paths}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          initialScrollIndex={initialIndex}
          getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
          keyExtractor={(path) => path}
          contentContainerStyle={styles.pages}
          renderItem={({ item }) => (
            <View style={pageSize}>
              <PhotoPage path={item} />
            </View>
          )}
          onScroll={({ nativeEvent }) =>
            setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
          }
        />
        <View style={styles.pager}>
          {paths.length > 1 && (
            <>
              <IconButton
                icon={faChevronLeft}
                label="Previous photo"
                disabled={pageIndex === 0}
                onPress={() => showPage(pageIndex - 1)}
              />
              <Text variant="control" color="onBrand">{`${pageIndex + 1} of ${paths.length}`}</Text>
              <IconButton
                icon={faChevronRight}
                label="Next photo"
                disabled={pageIndex === paths.length - 1}
                onPress={() => showPage(pageIndex + 1)}
              />
            </>
          )}
        </View>
      </View>
    </Overlay>
  );
};

const buildStyles = ({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.black },
  close: { alignSelf: 'flex-end', margin: SPACING.sm },
  pages: { alignItems: 'center' },
  pager: {
    height: 60,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
});

export default PhotoViewer;
