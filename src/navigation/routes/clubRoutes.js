import ClubDocumentScreen from '../../screens/club/ClubDocumentScreen';
import ClubEventScreen from '../../screens/club/ClubEventScreen';

export const CLUB_ROUTES = [
  { name: 'ClubEvent', component: ClubEventScreen },
  { name: 'ClubDocument', component: ClubDocumentScreen },
];
