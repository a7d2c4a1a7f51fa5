import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { sort } from 'd3-array';

import { buildRoster } from '../../domain/club/members';
import { normalizeText } from '../../utils/text';
import { selectAuth } from '../auth/authSlice';
import { selectDeviceValue } from '../deviceValuesSlice';
import { selectRecord, selectRecords, selectRecordsByField } from '../records/recordSelectors';

const getRoster = weakMapMemoize(buildRoster);

export const selectRoster = (state, clubId) =>
  getRoster(selectRecordsByField(state, 'memberships', 'clubId', clubId), selectAuth(state).userId);

export const selectClubs = createSelector([(state) => selectRecords(state, 'clubs')], (clubs) =>
  sort(clubs, (club) => normalizeText(club.name)),
);

/** Selects the club that the Club tab shows, or undefined when the user has none. */
export const selectActiveClub = (state) =>
  selectRecord(state, 'clubs', selectDeviceValue(state, 'activeClubId')) ?? selectClubs(state)[0];

export const selectActiveClubSection = (state) => selectDeviceValue(state, 'activeClubSection');
