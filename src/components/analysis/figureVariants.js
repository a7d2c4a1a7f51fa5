// Chooses the text variant of figures whose length varies, so that they fit a narrow screen.
import useScaledWindowWidth from '../../hooks/useScaledWindowWidth';

const MIN_FULL_SIZE_WIDTH = 375;
const MAX_LARGE_RESULT_LENGTH = '15/5:18.652'.length;
const TIME_WITH_MINUTES = /^\d+:/;

const useIsNarrow = () => useScaledWindowWidth() < MIN_FULL_SIZE_WIDTH;

export const useResultVariant = (resultText) =>
  useIsNarrow() || resultText.length > MAX_LARGE_RESULT_LENGTH ? 'title' : 'figureLarge';

/** `texts` are the values of figures that are shown three to a row. */
export const useFigureRowVariant = (texts) =>
  useIsNarrow() && texts.some((text) => TIME_WITH_MINUTES.test(text)) ? 'figureSmall' : 'figure';
