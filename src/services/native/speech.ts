import TextToSpeech from '@mhpdev/react-native-speech';
import type {Speech} from '../Speech';

/** Android's normal speech rate. The library's default, 0.5, is half speed there. */
const NORMAL_RATE = 1;

export const speech: Speech = {
  async speakText(text, language) {
    await TextToSpeech.stop();
    await TextToSpeech.speak(text, {
      language,
      rate: NORMAL_RATE,
      ducking: true,
    });
  },

  stopSpeaking: () => TextToSpeech.stop(),
};
