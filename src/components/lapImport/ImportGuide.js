import { faFileCsv } from '@fortawesome/free-solid-svg-icons/faFileCsv';
import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';

import RowGroup from '../cards/RowGroup';
import ListRow from '../ui/ListRow';
import SectionHeading from '../ui/SectionHeading';

/** Explains where laps can come from, until there are some to preview. */
const ImportGuide = () => (
  <>
    <SectionHeading title="From the track's timing" />
    <RowGroup>
      <ListRow
        icon={faFlagCheckered}
        title="LiveRC and MyRCM"
        subtitle="Copy the page with your laps, then tap Paste."
      />
      <ListRow
        icon={faStopwatch}
        title="LapMonitor and stopwatches"
        subtitle="Paste the shared text, or open the export."
      />
      <ListRow
        icon={faFileCsv}
        title="MYLAPS and spreadsheets"
        subtitle="Open a CSV file with a lap time column."
      />
    </RowGroup>
  </>
);

export default ImportGuide;
