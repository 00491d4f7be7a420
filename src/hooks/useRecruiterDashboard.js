import { isToday } from 'date-fns/isToday';
import { startOfToday } from 'date-fns/startOfToday';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { readRecruiterDashboard } from '../services/pipeline';
import { useRead } from './useRead';

export const useRecruiterDashboard = () =>
  useRead({
    queryKey: ['recruiter-dashboard'],
    queryFn: () => readRecruiterDashboard(startOfToday(), startOfTomorrow()),
    // A copy saved yesterday must not show its interviews as today's.
    select: (dashboard) => ({
      ...dashboard,
      today: dashboard.today.filter((slot) => isToday(slot.startsAt)),
    }),
  });
