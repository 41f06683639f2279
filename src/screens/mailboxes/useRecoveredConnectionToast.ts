import {useEffect} from 'react';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {describeConnectFailure} from './mailboxMessages';

/** Completes a Gmail connection during which the system ended the app, and reports the result. */
export function useRecoveredConnectionToast(): void {
  const {mailboxes} = useServices();
  const showToast = useToast();
  useEffect(
    () =>
      mailboxes.subscribeToRecoveredConnection(connection =>
        connection.then(
          ({address}) => showToast(`${address} is connected.`, {tone: 'success'}),
          error => showToast(describeConnectFailure(error, 'gmail'), {tone: 'error'}),
        ),
      ),
    [mailboxes, showToast],
  );
}
