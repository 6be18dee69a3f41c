import strings from 'localization/en';
import {Badge} from './Badge';

const TONE_BY_STATUS = {draft: 'neutral', quoted: 'info', finalised: 'success'};

export function StatusBadge({status, style}) {
  return (
    <Badge
      label={strings.common.statuses[status]}
      tone={TONE_BY_STATUS[status]}
      style={style}
    />
  );
}
