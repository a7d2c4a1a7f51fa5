// A session that Rostrum shared as text: a title, the figures, then "Lap 2: 19.214 (best)".
import { readLabeledLines } from './labeledLines';
import { matchLine, readLap } from './sourceText';

const LAP_LABEL = /^(lap \d|start:)/i;
const LAP_LINE = /^(?:lap (\d+)|start): (\S+)(?: \((best|excluded|from the grid)\))?$/i;

const readLapLine = (line) => {
  const [, lapNumber = 0, time, note = ''] = matchLine(line, LAP_LINE);
  return {
    ...readLap(time, line.lineNumber, Number(lapNumber)),
    isFirstCrossing: note.toLowerCase() === 'from the grid',
    excluded: note.toLowerCase() === 'excluded' || undefined,
  };
};

export const readSessionMessage = (lines) => {
  const hasNote = ({ text }) => Boolean(LAP_LINE.exec(text.trim())?.[3]);
  if (!lines.some(hasNote)) return null;

  return readLabeledLines(lines, { readLapLine, lapPattern: LAP_LABEL });
};
