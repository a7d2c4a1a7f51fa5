import { useRef, useState } from 'react';

import { getErrorMessage } from '../utils/errors';

/** Runs `action` one call at a time. `runAction` resolves to whether the action succeeded. */
const useAsyncAction = (action) => {
  // A ref, because a second tap can arrive before the state update is rendered.
  const isRunningRef = useRef(false);
  const [state, setState] = useState({ isRunning: false, errorMessage: null });

  const runAction = async (...args) => {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setState({ isRunning: true, errorMessage: null });
    let errorMessage = null;
    try {
      await action(...args);
    } catch (error) {
      errorMessage = getErrorMessage(error.code);
    }
    isRunningRef.current = false;
    setState({ isRunning: false, errorMessage });
    return errorMessage === null;
  };

  return { ...state, runAction };
};

export default useAsyncAction;
