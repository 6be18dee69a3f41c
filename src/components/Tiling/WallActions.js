import Plus from 'lucide-react-native/icons/plus';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import {Button} from 'common/Button/Button';
import {ListRow} from 'common/ListRow/ListRow';
import {copyToEveryWall, tileWetWalls} from 'domain/tiling/edits';
import {useServices} from 'hooks/useServices';
import strings from 'localization/en';
import {colors, sizes} from 'theme';

const text = strings.tiling;

/** These edits change walls that are out of view, so a toast confirms them. */
function useConfirmedEdit({applyChanges}) {
  const {notifier} = useServices();
  return (changes, message) => {
    if (applyChanges(changes)) {
      notifier.showToast({type: 'success', text: message});
    }
  };
}

export function EveryWallButton({editor}) {
  const {design, area, product} = editor;
  const applyEdit = useConfirmedEdit(editor);
  return (
    <Button
      variant="secondary"
      label={text.useOnEveryWall}
      onPress={() =>
        applyEdit(
          copyToEveryWall(design, area.id),
          text.usedOnEveryWall(product.name),
        )
      }
    />
  );
}

/** Shown while a wall beside a bath or shower lacks the area's tile up to the ceiling. */
export function WetWallsRow({editor}) {
  const applyEdit = useConfirmedEdit(editor);
  const changes = tileWetWalls(editor.design, editor.area.id);
  if (changes.length === 0) {
    return null;
  }
  return (
    <ListRow
      icon={ShowerHead}
      title={text.wetWallsTitle}
      subtitle={text.wetWallsSubtitle}
      aria-label={`${text.wetWallsTitle} ${text.wetWallsSubtitle}`}
      trailing={<Plus size={sizes.icon} color={colors.textSecondary} />}
      onPress={() => applyEdit(changes, text.tiledWetWalls)}
    />
  );
}
