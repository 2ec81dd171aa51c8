import {AccessibilityInfo, Keyboard} from 'react-native';
import {useToast} from 'react-native-toast-notifications';
import {useDevice} from './useDevice.js';
import {useWords} from './useWords.js';

export function useFeedback() {
  const toast = useToast();
  const {haptics} = useDevice();
  const {explain} = useWords();

  function say(message) {
    toast.hideAll();
    toast.show(message, {placement: Keyboard.isVisible() ? 'top' : 'bottom'});
    AccessibilityInfo.announceForAccessibility(message);
  }

  return {
    say,
    succeeded(message) {
      haptics.success();
      say(message);
    },
    failed(problem) {
      say(explain(problem));
      // Anything but a refusal is a fault of ours, and must not pass unseen.
      if (problem instanceof Error) {
        console.error(problem);
      }
    },
  };
}
