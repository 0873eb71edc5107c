import type {ComponentType} from 'react';
import {RawIntlProvider} from 'react-intl';
import {Provider as StoreProvider} from 'react-redux';
import {createObservable} from '../domain/events/Observable';
import {intl} from '../helpers/intl';
import {ScreenIdContext} from '../helpers/navigation';
import {ToastContext, type Toast} from '../helpers/toast';
import {darkColors} from '../helpers/tokens';
import type {AppDefinition, Route} from '../services/Navigator';
import type {ScreenName} from '../services/screens';
import type {Services} from '../services/Services';
import {ServicesContext} from '../services/useServices';
import {createAppStore, type AppStore} from '../store/createAppStore';
import type {Persistence} from '../store/persistence/Persistence';
import {StorageGuard} from '../views/recovery/StorageGuard';
import {ScreenFrame} from './ScreenFrame';
import {screens} from './screens';
import {startBackgroundWork} from './startBackgroundWork';
import {tabs} from './tabs';
import {ThemeProvider} from './ThemeProvider';

export interface App extends AppDefinition {
  store: AppStore;
  persistence: Persistence;
}

function isModal(name: ScreenName): boolean {
  return screens[name].isModal ?? false;
}

function RouteView({route}: {route: Route}) {
  const Screen = screens[route.name].getComponent() as ComponentType<
    Route['props']
  >;
  return <Screen {...route.props} />;
}

export function createApp(services: Services): App {
  const {store, persistence} = createAppStore(services);
  const toast = createObservable<Toast | null>(null);

  persistence.loaded.then(() =>
    startBackgroundWork({
      services,
      store,
      persistence,
      showToast: toast.setValue,
    }),
  );

  return {
    store,
    persistence,
    tabs,
    colors: {...darkColors, selectedTab: darkColors.accentFill},
    isModal,
    // Each screen is its own React root, so each gets every provider.
    renderScreen: (screenId, route) => (
      <ServicesContext value={services}>
        <ScreenIdContext value={screenId}>
          <StoreProvider store={store}>
            <RawIntlProvider value={intl}>
              <ToastContext value={toast}>
                <ThemeProvider>
                  <ScreenFrame isModal={isModal(route.name)}>
                    <StorageGuard persistence={persistence}>
                      <RouteView route={route} />
                    </StorageGuard>
                  </ScreenFrame>
                </ThemeProvider>
              </ToastContext>
            </RawIntlProvider>
          </StoreProvider>
        </ScreenIdContext>
      </ServicesContext>
    ),
  };
}
