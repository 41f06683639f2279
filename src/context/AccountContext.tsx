import {createContext, useContext} from 'react';
import type {Account} from '../services/session/types';

export const AccountContext = createContext<Account | null>(null);

/** Returns the signed-in account. Available on every screen except Sign-in. */
export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) {
    throw new Error('useAccount requires a signed-in account');
  }
  return account;
}
