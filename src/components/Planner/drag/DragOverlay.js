import Animated from 'react-native-reanimated';
import {ItemGhost} from './ItemGhost';
import {styles} from './styles';
import {TileGhost} from './TileGhost';
import {useDragOpacity} from './useDragOpacity';
import {useSharedState} from './useSharedState';

/** Draws what is being dragged over the canvas and the drawer. It alone re-renders during a drag. */
export function DragOverlay({design, viewport, drag}) {
  const {subject: sharedSubject} = drag;
  const subject = useSharedState(() => {
    'worklet';
    return sharedSubject.get();
  });
  const opacityStyle = useDragOpacity(drag, {isVisibleDuringDrag: true});
  return (
    <Animated.View aria-hidden style={[styles.overlay, opacityStyle]}>
      {subject?.placement && (
        <ItemGhost
          design={design}
          placement={subject.placement}
          viewport={viewport}
          drag={drag}
        />
      )}
      {subject?.productId && (
        <TileGhost
          product={design.productsById[subject.productId]}
          outline={design.outline}
          viewport={viewport}
          drag={drag}
        />
      )}
    </Animated.View>
  );
}
