import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { fetchInviteCode, regenerateInviteCode } from '../store/club/clubThunks';
import { selectSyncState } from '../store/sync/syncSlice';

/**
 * Loads a club's invite code, which is served to admins only and never stored on the device.
 * A change of `memberCount` loads it again, because removing a member replaces the code.
 */
const useInviteCode = (clubId, memberCount) => {
  const dispatch = useDispatch();
  const isOffline = useSelector((state) => selectSyncState(state).isOffline);
  const [reloadCount, setReloadCount] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    let isCurrent = true;
    dispatch(fetchInviteCode(clubId)).then(
      (inviteCode) => isCurrent && setResult({ inviteCode }),
      () => isCurrent && setResult({ hasLoadFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, clubId, memberCount, isOffline, reloadCount]);

  const updateCode = async (request) => {
    const inviteCode = await dispatch(request);
    setResult({ inviteCode });
    return inviteCode;
  };

  return {
    ...result,
    retryLoad: () => {
      setResult({});
      setReloadCount(reloadCount + 1);
    },
    refreshCode: () => updateCode(fetchInviteCode(clubId)),
    regenerateCode: () => updateCode(regenerateInviteCode(clubId)),
  };
};

export default useInviteCode;
