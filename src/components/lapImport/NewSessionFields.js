import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { inferDurationSeconds } from '../../domain/lapImport/importPlan';
import { computeRunMinutes } from '../../domain/timingSessions';
import DateTimeField from '../forms/DateTimeField';
import CarSetupFields from '../racing/CarSetupFields';
import DurationField from '../racing/DurationField';
import SessionResultFields from '../racing/SessionResultFields';
import VenueField from '../racing/VenueField';
import SectionHeading from '../ui/SectionHeading';

/** The details of the session that `plan` creates. Its length follows the laps until it is chosen. */
const NewSessionFields = ({ plan, hasEvent }) => {
  const { setValue } = useFormContext();
  const [sessionType, isDurationChosen] = useWatch({ name: ['sessionType', 'isDurationChosen'] });
  const inferredSeconds = inferDurationSeconds(plan, sessionType);

  useEffect(() => {
    if (!isDurationChosen) setValue('durationSeconds', inferredSeconds);
  }, [isDurationChosen, inferredSeconds, setValue]);

  return (
    <>
      <SectionHeading title="Session details" />
      <DateTimeField name="startedAt" label="Start" />
      <DurationField onChange={() => setValue('isDurationChosen', true)} />
      {!hasEvent && <VenueField />}
      <CarSetupFields />
      <SessionResultFields runMinutes={computeRunMinutes(plan.firstCrossing, plan.laps)} />
    </>
  );
};

export default NewSessionFields;
