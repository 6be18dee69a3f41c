import Bath from 'lucide-react-native/icons/bath';
import Box from 'lucide-react-native/icons/box';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Images from 'lucide-react-native/icons/images';
import List from 'lucide-react-native/icons/list';
import PanelTop from 'lucide-react-native/icons/panel-top';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Ruler from 'lucide-react-native/icons/ruler';
import strings from 'localization/en';
import {ROUTES} from 'navigation/routes';

const labels = strings.navigation;

/**
 * A project's views, in rail order. `isInBar` views are on the phone's bottom
 * bar; the others are under More. `isCustomerView` views show no price.
 */
export const PROJECT_VIEWS = [
  {routeName: ROUTES.ROOM_WIZARD, label: labels.room, icon: Ruler},
  {
    routeName: ROUTES.PLANNER,
    label: labels.plan,
    icon: Bath,
    isInBar: true,
    nextRouteName: ROUTES.TILING,
  },
  {
    routeName: ROUTES.TILING,
    label: labels.tiling,
    icon: BrickWall,
    isInBar: true,
    nextRouteName: ROUTES.ROOM_VIEW,
  },
  {
    routeName: ROUTES.ROOM_VIEW,
    label: labels.roomView,
    icon: Box,
    isInBar: true,
    isCustomerView: true,
    nextRouteName: ROUTES.QUOTE,
  },
  {
    routeName: ROUTES.GALLERY,
    label: labels.gallery,
    icon: Images,
    isCustomerView: true,
    nextRouteName: ROUTES.QUOTE,
  },
  {
    routeName: ROUTES.ELEVATIONS,
    label: labels.elevations,
    icon: PanelTop,
    nextRouteName: ROUTES.PARTS,
  },
  {
    routeName: ROUTES.PARTS,
    label: labels.parts,
    icon: List,
    nextRouteName: ROUTES.QUOTE,
  },
  {
    routeName: ROUTES.QUOTE,
    label: labels.quote,
    icon: ReceiptText,
    isInBar: true,
  },
];

export function getProjectView(routeName) {
  return PROJECT_VIEWS.find(view => view.routeName === routeName);
}
