import {configureStore} from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import {createDesignMiddleware} from './design/middleware';
import {createWriteMiddleware} from './records/middleware';
import {rootReducer} from './reducers';
import {runRootSaga} from './sagas';

/** Creates the store and starts loading from the device. `store.stop()` cancels its sagas. */
export function createAppStore(services) {
  const sagaMiddleware = createSagaMiddleware({
    context: {services, dispatch: action => store.dispatch(action)},
  });
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      // Both development checks visit every record on every action.
      getDefaultMiddleware({
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        createDesignMiddleware(services),
        createWriteMiddleware(services),
        sagaMiddleware,
      ),
  });
  const rootTask = sagaMiddleware.run(runRootSaga);
  return {...store, stop: () => rootTask.cancel()};
}
