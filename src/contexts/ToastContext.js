import { createContext, useContext, useState } from 'react';

const ToastContext = createContext(null);
const ShowToastContext = createContext(null);

export const ToastProvider = ({ children }) => {
  const [toast, setToast] = useState(null);

  return (
    <ShowToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ShowToastContext>
  );
};

export const useCurrentToast = () => useContext(ToastContext);

/** Returns `showToast({message, action?: {label, onPress}})`. Null hides the toast. */
export const useShowToast = () => useContext(ShowToastContext);
