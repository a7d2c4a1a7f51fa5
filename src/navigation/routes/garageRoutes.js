import CarScreen from '../../screens/garage/CarScreen';

export const GARAGE_ROUTES = [{ name: 'Car', component: CarScreen }];
