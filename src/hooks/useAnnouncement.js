import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes the screen reader read `message` when it appears or changes. */
const useAnnouncement = (message) => {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
};

export default useAnnouncement;
