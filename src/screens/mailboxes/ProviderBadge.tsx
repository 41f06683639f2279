import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from '../../components';
import type {MailboxProvider} from '../../services/mailboxes/createMailboxService';
import {makeStyles, RADIUS} from '../../theme';

export const PROVIDER_ICONS: Record<MailboxProvider, IconName> = {
  gmail: 'gmail',
  outlook: 'microsoft-outlook',
  yahoo: 'yahoo',
  imap: 'email-outline',
};

export function ProviderBadge({provider}: {provider: MailboxProvider}): ReactElement {
  return (
    <View style={useStyles().badge}>
      <Icon name={PROVIDER_ICONS[provider]} size={24} color="primaryText" />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  badge: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.primaryTint,
  },
}));
