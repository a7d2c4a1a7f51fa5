import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import MessageRow from './MessageRow';
import MessageSheet from './MessageSheet';
import { SCREEN_GUTTER, SPACING } from '../../../constants/layout';
import PhotoViewer from '../../photos/PhotoViewer';
import IconButton from '../../ui/IconButton';

// Within this distance of the newest message, in points, the list follows new messages.
const AUTOSCROLL_DISTANCE = 120;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: AUTOSCROLL_DISTANCE };

/** `messages` are newest first. The list is inverted, so offset 0 is at the bottom. */
const MessageList = ({ listRef, messages, roster, onEndReached }) => {
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const [openMessage, setOpenMessage] = useState(null);
  const [viewedPhotoPath, setViewedPhotoPath] = useState(null);

  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        inverted
        data={messages}
        renderItem={({ item, index }) => (
          <MessageRow
            message={item}
            previousMessage={messages[index + 1]}
            roster={roster}
            onOpenMessage={setOpenMessage}
            onOpenPhoto={setViewedPhotoPath}
          />
        )}
        initialNumToRender={14}
        windowSize={9}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.messages}
        onScroll={({ nativeEvent }) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > AUTOSCROLL_DISTANCE)
        }
        onEndReached={onEndReached}
      />
      {isScrolledBack && (
        <IconButton
          icon={faArrowDown}
          label="Go to the newest message"
          color="onHighlight"
          backgroundColor="highlight"
          style={styles.scrollButton}
          onPress={() => listRef.current.scrollToOffset({ offset: 0 })}
        />
      )}
      {openMessage && (
        <MessageSheet message={openMessage} roster={roster} onClose={() => setOpenMessage(null)} />
      )}
      {viewedPhotoPath && (
        <PhotoViewer paths={[viewedPhotoPath]} onClose={() => setViewedPhotoPath(null)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  messages: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.md },
  scrollButton: { position: 'absolute', right: SPACING.md, bottom: SPACING.sm },
});

export default MessageList;
