import { useEffect } from 'react';
import { toLocalDate, type LocalDate } from '@/domain/localDate';
import { useAppStateListener } from '@/hooks/useAppStateListener';
import { useServices } from '@/services/ServicesContext';
import { useActions, useAppStore } from '@/state/StoreContext';

/** Polling also detects a change of the clock or the time zone, which a timeout until midnight would miss. */
const DATE_POLL_INTERVAL_MS = 5000;

/** Returns the current date. Reloads the watched data when the date changes and when the app resumes. */
export function useToday(): LocalDate {
  const { clock } = useServices();
  const { refreshTime } = useActions();
  const today = useAppStore((state) => state.today);

  useAppStateListener((status) => {
    if (status === 'active') void refreshTime();
  });

  useEffect(() => {
    const intervalId = setInterval(() => {
      if (toLocalDate(clock.getNow()) !== today) void refreshTime();
    }, DATE_POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [clock, refreshTime, today]);

  return today;
}
