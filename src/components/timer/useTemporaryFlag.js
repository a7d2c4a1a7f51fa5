import { useEffect, useState } from 'react';

/** Like `useState(false)`, but true reverts to false after `durationMs`. */
const useTemporaryFlag = (durationMs) => {
  const [isSet, setIsSet] = useState(false);

  useEffect(() => {
    if (!isSet) return undefined;
    const timeout = setTimeout(() => setIsSet(false), durationMs);
    return () => clearTimeout(timeout);
  }, [isSet, durationMs]);

  return [isSet, setIsSet];
};

export default useTemporaryFlag;
