import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';

import { getComparisonNames } from '../../domain/sessionComparison';
import { compareSetupValues } from '../../domain/setups';
import useUnits from '../../hooks/useUnits';
import SetupDifferences from '../setups/SetupDifferences';
import Notice from '../ui/Notice';
import SectionHeading from '../ui/SectionHeading';

/** Returns why there are no differences to list, or null when there are some. */
const getEmptyMessage = (reports, units) => {
  const [firstValues, secondValues] = reports.map(({ session }) => session.setupValues);
  if (!firstValues && !secondValues) {
    return 'Neither session has a setup. Edit them to choose one, and the differences show here.';
  }
  if (!firstValues || !secondValues) {
    const name = getComparisonNames(reports)[firstValues ? 1 : 0];
    return `One session (${name}) has no setup. Edit it to choose one, and the differences show here.`;
  }
  const rows = compareSetupValues(firstValues, secondValues, units);
  return rows.some((row) => row.isDifferent) ? null : 'Both sessions ran the same setup values.';
};

/** Compares the setup values that the sessions copied when they were run. */
const ComparisonSetups = ({ reports }) => {
  const emptyMessage = getEmptyMessage(reports, useUnits());

  return (
    <>
      <SectionHeading title="What changed on the car" />
      {emptyMessage ? (
        <Notice tone="info" icon={faSliders}>
          {emptyMessage}
        </Notice>
      ) : (
        <SetupDifferences
          firstValues={reports[0].session.setupValues}
          secondValues={reports[1].session.setupValues}
        />
      )}
    </>
  );
};

export default ComparisonSetups;
