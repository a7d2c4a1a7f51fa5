// Tracks the open sheets and dialogs, so that screen readers reach only the topmost layer.
import { createContext, useContext, useEffect, useId, useMemo, useState } from 'react';

const OverlayContext = createContext(null);

export const OverlayProvider = ({ children }) => {
  const [overlayIds, setOverlayIds] = useState([]);
  const value = useMemo(() => ({ overlayIds, setOverlayIds }), [overlayIds]);

  return <OverlayContext value={value}>{children}</OverlayContext>;
};

export const useHasOverlay = () => useContext(OverlayContext).overlayIds.length > 0;

/** Registers the calling overlay while `isVisible`, and returns whether it is the topmost. */
export const useOverlayRegistration = (isVisible) => {
  const { overlayIds, setOverlayIds } = useContext(OverlayContext);
  const overlayId = useId();

  useEffect(() => {
    if (!isVisible) return undefined;
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [isVisible, overlayId, setOverlayIds]);

  return overlayIds.at(-1) === overlayId;
};
