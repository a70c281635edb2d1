import { useRef, useState } from 'react';
import { useToast } from '../components/ui/Toast';

/** Wraps an async action: a second call during it does nothing, and a failure shows a toast. */
export function useAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
): [run: (...args: Arguments) => Promise<void>, isRunning: boolean] {
  const toast = useToast();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function run(...args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      toast.showError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [run, isRunning];
}
