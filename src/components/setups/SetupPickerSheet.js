import { summarizeSetup } from '../../domain/setups';
import OptionSheet from '../modals/OptionSheet';

/** An OptionSheet whose values are the ids of `setups`. */
const SetupPickerSheet = ({ setups, ...sheetProps }) => (
  <OptionSheet
    options={setups.map((setup) => ({
      value: setup.id,
      label: setup.name,
      subtitle: summarizeSetup(setup),
    }))}
    {...sheetProps}
  />
);

export default SetupPickerSheet;
