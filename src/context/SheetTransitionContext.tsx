import {createContext, type ReactElement, type ReactNode, useContext, useState} from 'react';
import {createStore, type Store} from '../utils/createStore';

const SheetTransitionContext = createContext<Store<number> | null>(null);

export function SheetTransitionProvider({children}: {children: ReactNode}): ReactElement {
  const [closingCountStore] = useState(() => createStore(0));
  return <SheetTransitionContext value={closingCountStore}>{children}</SheetTransitionContext>;
}

/** Returns the number of sheets that are closing. iOS cannot present a modal until it is 0. */
export function useClosingSheetCountStore(): Store<number> {
  const store = useContext(SheetTransitionContext);
  if (!store) {
    throw new Error('useClosingSheetCountStore requires a SheetTransitionProvider ancestor');
  }
  return store;
}
