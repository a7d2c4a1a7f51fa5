import { useEffect, useState } from 'react';

import useIsAppActive from './useIsAppActive';
import { useServices } from '../contexts/ServicesContext';

/**
 * Requests the permission on mount, and returns pending, granted or denied. A denied permission
 * is read again when the user returns from the system settings.
 */
const useCameraPermission = () => {
  const { scanner } = useServices();
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState('pending');

  useEffect(() => {
    scanner.requestPermission().then(
      (isGranted) => setStatus(isGranted ? 'granted' : 'denied'),
      () => setStatus('denied'),
    );
  }, [scanner]);

  useEffect(() => {
    if (status !== 'denied' || !isAppActive) return;
    scanner.hasPermission().then((isGranted) => isGranted && setStatus('granted'));
  }, [scanner, status, isAppActive]);

  return status;
};

export default useCameraPermission;
