import {useRef, useState} from 'react';
import {useFeedback} from './useFeedback.js';

// Runs an action once at a time, and says so if it fails.
export function useBusy(action) {
  const feedback = useFeedback();
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function run(...values) {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    try {
      const result = action(...values);
      setIsBusy(Boolean(result?.then));
      await result;
    } catch (problem) {
      feedback.failed(problem);
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }
  return [run, isBusy];
}
