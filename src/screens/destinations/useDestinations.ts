import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {useWorkspace} from '../../context/WorkspaceContext';
import {
  DESTINATIONS_QUERY_KEY,
  type SendTarget,
} from '../../services/destinations/createDestinationService';
import type {Schemas} from '../../types/api';
import {getDestinationErrorMessage} from './destinationMessages';

/** Events report changes. Polling during sends covers one that arrives in the middle of a request. */
const BUSY_POLL_INTERVAL_MS = 3000;

export function useDestinationList(): UseQueryResult<Schemas['DestinationList']> {
  const {destinations} = useServices();
  const {id: workspaceId, permissions} = useWorkspace();
  return useQuery({
    queryKey: [...DESTINATIONS_QUERY_KEY, workspaceId, 'list'],
    queryFn: () => destinations.listDestinations(workspaceId),
    enabled: permissions.viewDestinations,
    staleTime: 0,
    refetchInterval: ({state}) =>
      state.data?.items.some(item => item.pendingCount > 0) ? BUSY_POLL_INTERVAL_MS : false,
  });
}

/** Returns the destinations that the user can send to, with the default first. */
export function useSendTargets(isEnabled = true): UseQueryResult<SendTarget[]> {
  const {destinations} = useServices();
  const {id: workspaceId} = useWorkspace();
  return useQuery({
    queryKey: [...DESTINATIONS_QUERY_KEY, workspaceId, 'targets'],
    queryFn: () => destinations.listSendTargets(workspaceId),
    select: targets =>
      [...targets].sort((left, right) => Number(right.isDefault) - Number(left.isDefault)),
    enabled: isEnabled,
  });
}

/** A mutation that reports its failure in a toast. */
export function useDestinationMutation<Input = void>(
  mutationFn: (input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const showToast = useToast();
  return useMutation({
    mutationFn,
    onError: error => showToast(getDestinationErrorMessage(error), {tone: 'error'}),
  });
}
