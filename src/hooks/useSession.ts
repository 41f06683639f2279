import {useServices} from '../context/ServicesContext';
import type {SessionState} from '../services/session/types';
import {useStore} from './useStore';

export function useSession(): SessionState {
  return useStore(useServices().session);
}
