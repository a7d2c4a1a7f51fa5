export const createHapticsStandIn = () => {
  const playedEffects = [];
  return {
    playedEffects,
    playImpact: () => playedEffects.push('impact'),
    playSelection: () => playedEffects.push('selection'),
    playSuccess: () => playedEffects.push('success'),
    playError: () => playedEffects.push('error'),
  };
};
