import type {AppServices} from '../../../src/services/AppServices';
import {HAPTIC_LABELS} from '../../common/hapticLabels';
import type {SystemUiState} from '../system-ui/systemUiState';

type OutputServices = Pick<
  AppServices,
  'clipboard' | 'haptics' | 'speech' | 'systemSettings'
>;

/** Returns the services whose effect is not on the screen. Each shows a toast as well. */
export function createBrowserOutputs({
  showToast,
}: SystemUiState): OutputServices {
  return {
    clipboard: {
      copyText(text) {
        navigator.clipboard.writeText(text).then(
          () => showToast('content-copy', text),
          () => showToast('content-copy', 'The browser blocked the clipboard'),
        );
      },
    },
    haptics: {playCue: cue => showToast('vibrate', HAPTIC_LABELS[cue])},
    speech: {
      async speakText(text, language) {
        const utterance = new SpeechSynthesisUtterance(text);
        utterance.lang = language;
        speechSynthesis.cancel();
        speechSynthesis.speak(utterance);
        showToast('volume-high', text);
      },
      stopSpeaking: async () => speechSynthesis.cancel(),
    },
    systemSettings: {
      openBluetoothSettings: async () =>
        showToast('bluetooth', 'Android opens its Bluetooth settings'),
    },
  };
}
