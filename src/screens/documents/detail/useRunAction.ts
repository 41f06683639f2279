import {useToast} from '../../../context/ToastContext';
import {getErrorMessage} from '../../../services/api/getErrorMessage';

/** Returns a function that shows the failure of `action` in a toast. */
export function useRunAction(): (action: Promise<unknown>) => void {
  const showToast = useToast();
  return action => {
    action.catch(error => showToast(getErrorMessage(error), {tone: 'error'}));
  };
}
