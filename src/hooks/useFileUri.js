import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { loadFileUri } from '../store/localFiles';
import { selectSyncState } from '../store/sync/syncSlice';

/** Returns `{uri, errorCode, retryLoad}` for a record's file. Both values are unset while it loads. */
const useFileUri = (filePath) => {
  const dispatch = useDispatch();
  // A dependency, so that a failed download is repeated when the connection returns.
  const isOffline = useSelector((state) => selectSyncState(state).isOffline);
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    let isCurrent = true;
    dispatch(loadFileUri(filePath)).then(
      (uri) => isCurrent && setResult({ filePath, uri }),
      (error) => isCurrent && setResult({ filePath, errorCode: error.code ?? 'file_not_found' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, filePath, isOffline, retryCount]);

  const retryLoad = () => {
    setResult({});
    setRetryCount(retryCount + 1);
  };

  const { uri, errorCode } = result.filePath === filePath ? result : {};
  return { uri, errorCode, retryLoad };
};

export default useFileUri;
