import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useSelector} from 'react-redux';
import {DesignGuard, ProjectGuard} from 'components/ProjectShell/ProjectGuard';
import {CatalogueScreen} from 'components/Catalogue/CatalogueScreen';
import {ElevationsScreen} from 'components/Elevations/ElevationsScreen';
import {GalleryScreen} from 'components/Gallery/GalleryScreen';
import {LooksScreen} from 'components/Looks/LooksScreen';
import {PartsScreen} from 'components/Parts/PartsScreen';
import {PasswordResetScreen} from 'components/PasswordReset/PasswordResetScreen';
import {PlannerScreen} from 'components/Planner/PlannerScreen';
import {PriceListImportScreen} from 'components/PriceListImport/PriceListImportScreen';
import {ProjectDetailsScreen} from 'components/ProjectDetails/ProjectDetailsScreen';
import {ProjectsScreen} from 'components/Projects/ProjectsScreen';
import {QuoteScreen} from 'components/Quote/QuoteScreen';
import {RangefinderPairingScreen} from 'components/RangefinderPairing/RangefinderPairingScreen';
import {RoomViewScreen} from 'components/RoomView/RoomViewScreen';
import {RoomWizardScreen} from 'components/RoomWizard/RoomWizardScreen';
import {SettingsScreen} from 'components/Settings/SettingsScreen';
import {SignInScreen} from 'components/SignIn/SignInScreen';
import {SubscriptionGateScreen} from 'components/SubscriptionGate/SubscriptionGateScreen';
import {SuggestionsScreen} from 'components/Suggestions/SuggestionsScreen';
import {TilingScreen} from 'components/Tiling/TilingScreen';
import {selectSessionPhase} from 'store/session/selectors';
import {ROUTES} from './routes';

const Stack = createNativeStackNavigator();

const STACK_OPTIONS = {headerShown: false};

// The rail is part of each screen, so a transition would move it. The back
// swipe is off because it competes with dragging on the plan.
const RAIL_SCREEN_OPTIONS = {animation: 'none', gestureEnabled: false};

/** A route without params is a new project's details. */
function renderProjectGuard({route, children}) {
  return route.params ? (
    <ProjectGuard projectId={route.params.projectId}>{children}</ProjectGuard>
  ) : (
    children
  );
}

function renderDesignGuard({route, children}) {
  return (
    <DesignGuard projectId={route.params.projectId}>{children}</DesignGuard>
  );
}

/** The app's one stack. The session phase decides which screens exist. */
export function RootNavigator() {
  const phase = useSelector(selectSessionPhase);
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {phase === 'signedOut' && (
        <>
          <Stack.Screen name={ROUTES.SIGN_IN} component={SignInScreen} />
          <Stack.Screen
            name={ROUTES.PASSWORD_RESET}
            component={PasswordResetScreen}
          />
        </>
      )}
      {phase === 'gated' && (
        <Stack.Screen
          name={ROUTES.SUBSCRIPTION_GATE}
          component={SubscriptionGateScreen}
        />
      )}
      {phase === 'ready' && (
        <>
          <Stack.Group screenOptions={RAIL_SCREEN_OPTIONS}>
            <Stack.Screen name={ROUTES.PROJECTS} component={ProjectsScreen} />
            <Stack.Screen name={ROUTES.CATALOGUE} component={CatalogueScreen} />
          </Stack.Group>
          <Stack.Screen
            name={ROUTES.PROJECT_DETAILS}
            component={ProjectDetailsScreen}
            layout={renderProjectGuard}
          />
          <Stack.Screen
            name={ROUTES.PRICE_LIST_IMPORT}
            component={PriceListImportScreen}
          />
          <Stack.Screen
            name={ROUTES.ROOM_WIZARD}
            component={RoomWizardScreen}
            layout={renderProjectGuard}
          />
          <Stack.Group
            screenLayout={renderDesignGuard}
            screenOptions={RAIL_SCREEN_OPTIONS}>
            <Stack.Screen name={ROUTES.PLANNER} component={PlannerScreen} />
            <Stack.Screen name={ROUTES.TILING} component={TilingScreen} />
            <Stack.Screen name={ROUTES.ROOM_VIEW} component={RoomViewScreen} />
            <Stack.Screen name={ROUTES.GALLERY} component={GalleryScreen} />
            <Stack.Screen
              name={ROUTES.ELEVATIONS}
              component={ElevationsScreen}
            />
            <Stack.Screen name={ROUTES.PARTS} component={PartsScreen} />
            <Stack.Screen name={ROUTES.QUOTE} component={QuoteScreen} />
          </Stack.Group>
          <Stack.Group screenLayout={renderDesignGuard}>
            <Stack.Screen
              name={ROUTES.SUGGESTIONS}
              component={SuggestionsScreen}
            />
            <Stack.Screen name={ROUTES.LOOKS} component={LooksScreen} />
          </Stack.Group>
        </>
      )}
      {phase !== 'signedOut' && (
        <Stack.Group navigationKey={phase}>
          <Stack.Screen
            name={ROUTES.SETTINGS}
            component={SettingsScreen}
            options={RAIL_SCREEN_OPTIONS}
          />
          <Stack.Screen
            name={ROUTES.RANGEFINDER_PAIRING}
            component={RangefinderPairingScreen}
          />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
