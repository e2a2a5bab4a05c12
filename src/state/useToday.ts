import { useCallback, useState } from 'react';
import { getStartOfDay } from '../domain/calendar';
import { useServices } from '../services/ServicesContext';
import { useVisibleEffect } from './useVisibleEffect';

/** Returns the start of the local day, refreshed whenever the screen becomes visible. */
export function useToday(): Date {
  const { clock } = useServices();
  // The state is a timestamp because an equal number causes no render, unlike an equal Date.
  const [timestamp, setTimestamp] = useState(() => getStartOfDay(clock.now()).getTime());
  useVisibleEffect(useCallback(() => setTimestamp(getStartOfDay(clock.now()).getTime()), [clock]));
  return new Date(timestamp);
}
