import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useCallback, useSyncExternalStore } from 'react';

import { toLocalDate, type LocalDate } from '@/domain/history/localDate';
import { useServices } from '@/services/ServicesContext';

/** The device's date, read again at midnight and when the app returns to the foreground. */
export function useToday(): LocalDate {
  const { clock, appLifecycle } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      let midnightTimeout: ReturnType<typeof setTimeout> | undefined;
      const refreshDate = (): void => {
        clearTimeout(midnightTimeout);
        if (!appLifecycle.isActive()) return;
        onChange();
        const now = clock.getDate();
        const delayMs = startOfDay(addDays(now, 1)).getTime() - now.getTime();
        midnightTimeout = setTimeout(refreshDate, delayMs);
      };
      refreshDate();
      const unsubscribe = appLifecycle.onActiveChange(refreshDate);
      return () => {
        unsubscribe();
        clearTimeout(midnightTimeout);
      };
    },
    [clock, appLifecycle],
  );
  return useSyncExternalStore(subscribe, () => toLocalDate(clock.getDate()));
}
