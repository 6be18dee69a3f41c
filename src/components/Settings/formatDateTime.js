import {format} from 'date-fns/format';

export function formatDateTime(time) {
  return format(new Date(time), "d MMMM 'at' HH:mm");
}
