import {
  createStore,
  useStore,
  type StateCreator,
  type StoreApi,
} from 'zustand';
import type { Services } from '../services';
import { useServices } from './services-context';

type StoreHook<State> = <Selection>(
  selector: (state: State) => Selection,
) => Selection;
type StoreGetter<State> = (services: Services) => StoreApi<State>;

/**
 * Defines a zustand store that is created on first use, once per `Services` object.
 * Returns a hook for components and a getter for other stores.
 */
export function defineStore<State>(
  createInitializer: (services: Services) => StateCreator<State>,
): [StoreHook<State>, StoreGetter<State>] {
  const stores = new WeakMap<Services, StoreApi<State>>();

  function getStore(services: Services): StoreApi<State> {
    let store = stores.get(services);
    if (!store) {
      store = createStore(createInitializer(services));
      stores.set(services, store);
    }
    return store;
  }

  const useSelection: StoreHook<State> = selector =>
    useStore(getStore(useServices()), selector);

  return [useSelection, getStore];
}
