import {AccessibilityInfo} from 'react-native';
import {useDevice} from './useDevice.js';
import {useToast} from './useToast.js';
import {useWords} from './useWords.js';

export function useFeedback() {
  const toast = useToast();
  const {haptics} = useDevice();
  const {explain} = useWords();

  function say(message) {
    toast(message);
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
