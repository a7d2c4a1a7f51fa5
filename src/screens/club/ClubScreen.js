import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';

const ClubScreen = () => <Screen header={<Header title="Club" isTab />} />;

export default ClubScreen;
