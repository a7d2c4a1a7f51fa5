import * as Speech from 'expo-speech';

const speech = {
  speakText: (text) => Speech.speak(text, { language: 'en' }),
  stopSpeaking: () => Speech.stop(),
};

export default speech;
