import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';

const GearScreen = () => <Screen header={<Header title="Gear" isTab />} />;

export default GearScreen;
