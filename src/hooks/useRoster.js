import { useSelector } from 'react-redux';

import { selectRoster } from '../store/club/clubSelectors';

/** Returns a club's members and the user's permissions in it; see `buildRoster`. */
const useRoster = (clubId) => useSelector((state) => selectRoster(state, clubId));

export default useRoster;
