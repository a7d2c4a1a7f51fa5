import { faComments } from '@fortawesome/free-solid-svg-icons/faComments';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import MessageComposer from './MessageComposer';
import MessageList from './MessageList';
import NotificationPrompt from './NotificationPrompt';
import { MESSAGE_PAGE_SIZE } from '../../../domain/club/chat';
import { selectLatestMessages, selectUnreadMessages } from '../../../store/club/chatSelectors';
import { markMessageRead, sendMessage } from '../../../store/club/chatThunks';
import ScreenScrollView from '../../layout/ScreenScrollView';
import EmptyView from '../../ui/EmptyView';

const ChatSection = ({ club, roster }) => {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const listRef = useRef(null);
  const [messageLimit, setMessageLimit] = useState(MESSAGE_PAGE_SIZE);
  const messages = useSelector((state) => selectLatestMessages(state, club.id, messageLimit));
  const latestUnreadMessage = useSelector((state) => selectUnreadMessages(state, club.id)[0]);

  useEffect(() => {
    if (isFocused && latestUnreadMessage) dispatch(markMessageRead(latestUnreadMessage));
  }, [dispatch, isFocused, latestUnreadMessage]);

  const showEarlierMessages = () => {
    if (messages.length === messageLimit) setMessageLimit(messageLimit + MESSAGE_PAGE_SIZE);
  };

  const handleSend = (content) => {
    dispatch(sendMessage({ clubId: club.id, ...content }));
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  };

  return (
    <>
      <NotificationPrompt />
      {messages.length > 0 ? (
        <MessageList
          listRef={listRef}
          messages={messages}
          roster={roster}
          onEndReached={showEarlierMessages}
        />
      ) : (
        <ScreenScrollView>
          <EmptyView
            icon={faComments}
            title="No messages yet"
            message="Say hello to everyone in the club."
          />
        </ScreenScrollView>
      )}
      <MessageComposer clubId={club.id} onSend={handleSend} />
    </>
  );
};

export default ChatSection;
