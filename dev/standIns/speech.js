export const createSpeechStandIn = () => {
  const spokenTexts = [];
  return { spokenTexts, speakText: (text) => spokenTexts.push(text), stopSpeaking: () => {} };
};
