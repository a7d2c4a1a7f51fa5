import useSessionReport from '../../hooks/useSessionReport';
import { formatResult } from '../../utils/lapTimes';
import { useResultVariant } from '../analysis/figureVariants';
import KeyFigures from '../analysis/KeyFigures';
import FlagCard from '../racing/FlagCard';
import Figure from '../ui/Figure';

const RunResultCard = ({ session }) => {
  const { analysis, result } = useSessionReport(session);
  const resultText = formatResult(result);
  const resultVariant = useResultVariant(resultText);

  return (
    <FlagCard artworkWidth="22%" footer={<KeyFigures analysis={analysis} />}>
      <Figure label="Laps / time" value={resultText} variant={resultVariant} isOnBrand />
    </FlagCard>
  );
};

export default RunResultCard;
