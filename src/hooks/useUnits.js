import { useSelector } from 'react-redux';

import { selectUser } from '../store/auth/authSlice';

/** Returns the user's unit system: metric or imperial. */
const useUnits = () => useSelector((state) => selectUser(state).units);

export default useUnits;
