import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {useWorkspace} from '../../context/WorkspaceContext';
import type {
  Destination,
  DestinationKind,
} from '../../services/destinations/createDestinationService';
import {createDestinationFormSchema, type DestinationFormValues} from './destinationFormSchema';
import {DESTINATION_KINDS, isOnWebdav} from './destinationKinds';
import {getConnectionErrorCode, getDestinationErrorMessage} from './destinationMessages';

const DEFAULT_DIRECTORY = 'Slipstack';

interface DestinationForm {
  form: UseFormReturn<DestinationFormValues>;
  /** True once an ERPNext site has turned out to need a manually created OAuth client. */
  needsClient: boolean;
  connected: Destination | null;
  submitForm(): void;
}

export function useDestinationForm(
  kind: DestinationKind,
  existing: Destination | undefined,
): DestinationForm {
  const {destinations} = useServices();
  const {id: workspaceId} = useWorkspace();
  const showToast = useToast();
  const [needsClient, setNeedsClient] = useState(false);
  const [connected, setConnected] = useState<Destination | null>(null);
  const form = useForm({
    resolver: zodResolver(createDestinationFormSchema(kind, needsClient)),
    defaultValues: {
      address: existing?.address ?? '',
      directory: existing?.directory || DEFAULT_DIRECTORY,
      username: existing?.username ?? '',
      password: '',
    },
  });

  function showError(error: unknown): void {
    const code = getConnectionErrorCode(error);
    if (code === 'client_required') {
      setNeedsClient(true);
    } else if (code === 'authentication_failed') {
      const hasLoginFields = isOnWebdav(kind) || needsClient;
      const message = hasLoginFields
        ? 'The server didn’t accept these sign-in details.'
        : 'The server didn’t give us access. Please try again.';
      form.setError(hasLoginFields ? 'password' : 'root', {message}, {shouldFocus: true});
    } else {
      const message = getDestinationErrorMessage(error);
      form.setError(code && !existing ? 'address' : 'root', {message}, {shouldFocus: true});
    }
  }

  const submitForm = form.handleSubmit(async values => {
    try {
      const destination = await destinations.connectDestination({...values, workspaceId, kind});
      if (destination) {
        showToast(`${DESTINATION_KINDS[kind].name} is connected.`, {tone: 'success'});
        setConnected(destination);
      }
    } catch (error) {
      showError(error);
    }
  });
  return {form, needsClient, connected, submitForm: () => submitForm()};
}
