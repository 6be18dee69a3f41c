import {act} from '@testing-library/react-native';
import {QuoteScreen} from 'components/Quote/QuoteScreen';
import {ROUTES} from 'navigation/routes';
import {selectQuote} from 'store/records/selectors';
import {createSignedInStore} from './createSignedInStore';
import {buildPricedDesign, buildTwoBasinSpec} from './pricingBuilders';
import {renderScreen} from './renderScreen';

/** Two basins at `unitPrice`; the default subtotal is 1000.00. */
export function buildBasinDesign({unitPrice = 500, secondBasin} = {}) {
  return buildPricedDesign(buildTwoBasinSpec(secondBasin), {
    basinPedestal: {name: 'Basin', unitPrice, costPrice: 321},
  });
}

export async function renderQuote(design = buildBasinDesign(), storeOptions) {
  const {projectId} = design;
  const {store, services} = await createSignedInStore({
    designs: [design],
    ...storeOptions,
  });
  const {getCurrentRoute} = renderScreen(QuoteScreen, {
    store,
    services,
    routeName: ROUTES.QUOTE,
    params: {projectId},
  });
  return {
    design,
    store,
    getCurrentRoute,
    getQuote: () => selectQuote(store.getState(), projectId),
    dispatch: action => act(async () => store.dispatch(action)),
  };
}
