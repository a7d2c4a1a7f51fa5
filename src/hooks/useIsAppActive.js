import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns whether the app is in the foreground, for a component that a user action mounted. */
const useIsAppActive = () => {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setIsActive(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return isActive;
};

export default useIsAppActive;
