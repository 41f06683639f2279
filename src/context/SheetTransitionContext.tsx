import {createContext, type ReactElement, type ReactNode, useContext, useState} from 'react';
import {createStore, type Store} from '../utils/createStore';

/** iOS cannot present a modal while another one closes, or beside one that is open. */
interface ModalCountStores {
  closingCountStore: Store<number>;
  openCountStore: Store<number>;
}

const SheetTransitionContext = createContext<ModalCountStores | null>(null);

export function SheetTransitionProvider({children}: {children: ReactNode}): ReactElement {
  const [stores] = useState(() => ({
    closingCountStore: createStore(0),
    openCountStore: createStore(0),
  }));
  return <SheetTransitionContext value={stores}>{children}</SheetTransitionContext>;
}

export function useModalCountStores(): ModalCountStores {
  const stores = useContext(SheetTransitionContext);
  if (!stores) {
    throw new Error('useModalCountStores requires a SheetTransitionProvider ancestor');
  }
  return stores;
}
