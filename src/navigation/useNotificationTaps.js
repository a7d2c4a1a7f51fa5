import { useEffect, useEffectEvent, useRef } from 'react';

import { useHasOverlay } from '../contexts/OverlayContext';

/**
 * Calls `onTap(data)` for the taps that `subscribeToTaps` reports. While a sheet or dialog is open,
 * the latest tap is deferred, because navigating would unmount the overlay or replace its record.
 */
const useNotificationTaps = (subscribeToTaps, onTap) => {
  const hasOverlay = useHasOverlay();
  const deferredDataRef = useRef(null);

  const handleTap = useEffectEvent((data) => {
    deferredDataRef.current = hasOverlay ? data : null;
    if (!hasOverlay) onTap(data);
  });

  useEffect(() => subscribeToTaps((data) => handleTap(data)), [subscribeToTaps]);

  useEffect(() => {
    if (!hasOverlay && deferredDataRef.current) handleTap(deferredDataRef.current);
  }, [hasOverlay]);
};

export default useNotificationTaps;
