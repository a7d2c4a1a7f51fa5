import { selectCarHistory } from './garageSelectors';
import { formatHistoryCsv } from '../../domain/garage/historyCsv';
import { selectUser } from '../auth/authSlice';
import { selectSessionLaps } from '../sessionSelectors';

export const shareCarHistory =
  (car) =>
  (_, getState, { sharing }) => {
    const state = getState();
    const content = formatHistoryCsv(selectCarHistory(state, car.id), {
      currency: selectUser(state).currency,
      getLaps: (sessionId) => selectSessionLaps(state, sessionId),
    });
    return sharing.shareFile({
      fileName: `${car.name} history.csv`,
      mimeType: 'text/csv',
      content,
    });
  };
