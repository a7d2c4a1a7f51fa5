import * as Speech from 'expo-speech';

// With its own audio session, iOS lowers other audio for the length of an announcement.
const SPEECH_OPTIONS = { language: 'en', useApplicationAudioSession: false };

const speech = {
  speakText: (text) => Speech.speak(text, SPEECH_OPTIONS),
  stopSpeaking: () => Speech.stop(),
};

export default speech;
