import { lruMemoize } from '@reduxjs/toolkit';

import { describeImportError } from '../../domain/lapImport/errorMessages';
import { planImport } from '../../domain/lapImport/importPlan';
import { parseLapTimes } from '../../domain/parseLapTimes';

// Up to 2 MB of text, which must not be parsed again when only a choice changes.
const parseText = lruMemoize((text) => {
  try {
    return { runs: parseLapTimes(text) };
  } catch (error) {
    return { errorMessage: describeImportError(error) };
  }
});

/**
 * Derives `{runs?, plan?, errorMessage?}` from the values of AddLapsSheet's form. `target` is the
 * first crossing and the laps that the session already has.
 */
export const buildPreview = (values, target) => {
  const { text, attachment, runIndex, sessionType, gridStartChoice } = values;
  const { runs, errorMessage } = parseText(attachment?.text ?? text);
  if (!runs) return { errorMessage };

  const plan = planImport(runs[runIndex] ?? runs[0], { ...target, sessionType }, gridStartChoice);
  return { runs, plan, errorMessage: plan.errorMessage };
};
