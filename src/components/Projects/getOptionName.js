import strings from 'localization/en';
import {addRoomNameSuffix} from 'store/records/copyProject';

const OPTION_LETTERS = [...'BCDEFGHIJKLMNOPQRSTUVWXYZ'];

/** Returns the room name for a copy of `project`: "(option B)", or the customer's next free letter. */
export function getOptionName(project, summaries) {
  const suffixes = OPTION_LETTERS.map(strings.projects.optionSuffix);
  const currentSuffix =
    suffixes.find(suffix => project.roomName.endsWith(suffix)) ?? '';
  const baseName = project.roomName.slice(
    0,
    project.roomName.length - currentSuffix.length,
  );
  const usedNames = new Set(
    summaries
      .filter(summary => summary.customerName === project.customerName)
      .map(summary => summary.roomName),
  );
  const names = suffixes.map(suffix => addRoomNameSuffix(baseName, suffix));
  return names.find(name => !usedNames.has(name)) ?? names[names.length - 1];
}
