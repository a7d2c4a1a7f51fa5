import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';

const RacingScreen = () => <Screen header={<Header title="Racing" isTab />} />;

export default RacingScreen;
