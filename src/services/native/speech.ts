import TextToSpeech from '@mhpdev/react-native-speech';
import type {Speech} from '../Speech';

export const speech: Speech = {
  async speakText(text, language) {
    await TextToSpeech.stop();
    await TextToSpeech.speak(text, {language, ducking: true});
  },

  stopSpeaking: () => TextToSpeech.stop(),
};
