import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';
import strings from 'localization/en';

export function formatLastEdited(editedAtMs, nowMs) {
  const minuteCount = differenceInMinutes(nowMs, editedAtMs);
  const dayCount = differenceInCalendarDays(nowMs, editedAtMs);
  if (minuteCount < 1) {
    return strings.projects.justNow;
  }
  if (minuteCount < 60) {
    return strings.projects.minutesAgo(minuteCount);
  }
  if (dayCount === 0) {
    return strings.projects.today(format(editedAtMs, 'HH:mm'));
  }
  if (dayCount === 1) {
    return strings.projects.yesterday;
  }
  if (dayCount < 7) {
    return format(editedAtMs, 'EEEE');
  }
  return format(
    editedAtMs,
    isSameYear(editedAtMs, nowMs) ? 'd MMMM' : 'd MMM yyyy',
  );
}
