import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {CardGroup, ConfirmSheet, ListRow} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {runDetached} from '../../utils/logError';
import {UnsentItemsNotice} from './UnsentItemsNotice';

export function SignOutSection(): ReactElement {
  const {session} = useServices();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <CardGroup style={styles.card}>
        <ListRow
          icon="logout"
          title="Sign out"
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
        <ListRow
          icon="account-remove-outline"
          title="Delete account"
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </CardGroup>
      <ConfirmSheet
        isVisible={isConfirming}
        title="Sign out?"
        message="Your documents stay in your workspace. Anything not yet sent stays on this device and sends when you sign in again."
        confirmLabel="Sign out"
        isDestructive
        onConfirm={() => runDetached('Signing out', session.signOut())}
        onClose={() => setIsConfirming(false)}>
        <UnsentItemsNotice />
      </ConfirmSheet>
    </>
  );
}

const styles = StyleSheet.create({card: {marginTop: 24}});
