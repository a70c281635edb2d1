import { startOfTomorrow } from 'date-fns';
import { createContext, useContext, useEffect, useState } from 'react';
import { getToday } from '../domain/dates';
import { useForeground } from './useForeground';

export const TodayContext = createContext(getToday());

/** Today's date in the device's time zone. The caller renders again at midnight. */
export function useToday(): string {
  return useContext(TodayContext);
}

/** The value for `TodayContext`. Timers pause in the background, so it also checks on return. */
export function useMidnightRollover(): string {
  const [today, setToday] = useState(getToday);
  useForeground(() => setToday(getToday()));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleRollover() {
      timer = setTimeout(() => {
        setToday(getToday());
        scheduleRollover();
      }, startOfTomorrow().getTime() - Date.now());
    }
    scheduleRollover();
    return () => clearTimeout(timer);
  }, [today]);
  return today;
}
