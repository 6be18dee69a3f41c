import {colors} from 'theme';

export const VARIANT_COLORS = {
  default: colors.textSecondary,
  selected: colors.selection,
  error: colors.error,
};

/** Returns how to draw the element with id: 'error' takes priority over 'selected'. */
export function getVariant(id, selectedId, conflictIds) {
  if (conflictIds.includes(id)) {
    return 'error';
  }
  return id === selectedId ? 'selected' : 'default';
}
