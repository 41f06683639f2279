import {useSession} from '../../hooks/useSession';
import {formatCount} from '../../utils/formatCount';

/** Returns "1 invitation waiting", or undefined when the account has none that it can accept. */
export function useInvitationSummary(): string | undefined {
  const openCount = useSession().invitations.filter(({isExpired}) => !isExpired).length;
  return openCount > 0 ? `${formatCount(openCount, 'invitation')} waiting` : undefined;
}
