import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';

import { useShowToast } from '../contexts/ToastContext';
import { selectClubs } from '../store/club/clubSelectors';

/** Shows a toast when a club leaves the store, whether the user left or was removed. */
const useClubExitToast = () => {
  const showToast = useShowToast();
  const clubs = useSelector(selectClubs);
  const previousClubsRef = useRef(clubs);

  useEffect(() => {
    const clubIds = clubs.map(({ id }) => id);
    const formerClub = previousClubsRef.current.find(({ id }) => !clubIds.includes(id));
    previousClubsRef.current = clubs;
    if (formerClub) showToast({ message: `You're no longer in ${formerClub.name}.` });
  }, [clubs, showToast]);
};

export default useClubExitToast;
