import { useEffect, useMemo, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import GridStartField from './GridStartField';
import ImportGuide from './ImportGuide';
import { buildPreview } from './importPreview';
import LapSourceField from './LapSourceField';
import NewSessionFields from './NewSessionFields';
import PreviewCard from './PreviewCard';
import RunField from './RunField';
import { SESSION_TYPES } from '../../constants/racing';
import { formatLapTime } from '../../utils/lapTimes';
import ChoiceField from '../forms/ChoiceField';
import Notice from '../ui/Notice';

const ERROR_DELAY_MS = 800;

/** A time is invalid while it is half typed, so a typing error appears only after a pause. */
const usePreview = (target) => {
  const [text, attachment, runIndex, sessionType, gridStartChoice] = useWatch({
    name: ['text', 'attachment', 'runIndex', 'sessionType', 'gridStartChoice'],
  });
  const { isSubmitted } = useFormState();
  const preview = useMemo(
    () =>
      attachment || isSubmitted || text.trim()
        ? buildPreview({ text, attachment, runIndex, sessionType, gridStartChoice }, target)
        : {},
    [text, attachment, runIndex, sessionType, gridStartChoice, isSubmitted, target],
  );
  const isDelayed = !preview.plan && Boolean(preview.errorMessage) && !attachment && !isSubmitted;
  const [delayedPreview, setDelayedPreview] = useState(preview);

  useEffect(() => {
    const timeoutId = setTimeout(() => setDelayedPreview(preview), isDelayed ? ERROR_DELAY_MS : 0);
    return () => clearTimeout(timeoutId);
  }, [preview, isDelayed]);

  return isDelayed ? delayedPreview : preview;
};

const AddLapsFields = ({ target, isNewSession, hasEvent }) => {
  const { runs, plan, errorMessage } = usePreview(target);

  return (
    <>
      <LapSourceField
        errorMessage={errorMessage}
        validate={(_, values) => !buildPreview(values, target).errorMessage}
      />
      {plan ? (
        <>
          {runs.length > 1 && <RunField runs={runs} />}
          {isNewSession && (
            <ChoiceField name="sessionType" label="Type" options={SESSION_TYPES} isLabelHidden />
          )}
          <PreviewCard
            plan={plan}
            gridStartRow={
              plan.canStartFromGrid && <GridStartField isGridStart={plan.isGridStart} />
            }
          />
          {plan.omittedCrossingMs !== null && (
            <Notice>
              {`This session already has its start, so the ${formatLapTime(plan.omittedCrossingMs)} from the grid to the line is left out.`}
            </Notice>
          )}
        </>
      ) : (
        <ImportGuide />
      )}
      {plan && isNewSession && <NewSessionFields plan={plan} hasEvent={hasEvent} />}
    </>
  );
};

export default AddLapsFields;
