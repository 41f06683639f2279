import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {MAX_FILE_SIZE_MB} from '../../../server/src/domain/limits';
import {AppText, Button, Icon} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import {getErrorMessage} from '../../services/api/getErrorMessage';
import type {UnsentMessage} from '../../services/chat/createChat';

/** The rejections that a retry cannot change. */
const PERMANENT_REJECTIONS: Partial<Record<string, string>> = {
  unsupported_file: 'The image must be an undamaged JPEG or PNG.',
  file_too_large: `Images can be up to ${MAX_FILE_SIZE_MB} MB.`,
  file_missing: 'The image is no longer on this device.',
  membership_revoked: 'You’re no longer in the workspace this was for.',
};

export function UnsentStatus({entry: {id, rejection}}: {entry: UnsentMessage}): ReactElement {
  const {outbox} = useServices().chat;
  const showToast = useToast();
  const isOnline = useIsOnline();

  function reportFailure(operation: Promise<void>): void {
    operation.catch(error => showToast(getErrorMessage(error), {tone: 'error'}));
  }

  if (!rejection) {
    return (
      <View style={styles.row}>
        <Icon name="clock-outline" size={14} color="textSecondary" />
        <AppText variant="caption" color="textSecondary">
          {isOnline ? 'Sending…' : 'Sends when online'}
        </AppText>
      </View>
    );
  }
  const reason = PERMANENT_REJECTIONS[rejection.code];
  return (
    <>
      <AppText role="alert" variant="caption" color="errorText" align="right">
        Not sent. {reason ?? 'The server refused it.'}
      </AppText>
      <View style={styles.row}>
        {!reason && (
          <Button
            title="Retry"
            variant="tinted"
            size="small"
            onPress={() => reportFailure(outbox.retryEntry(id))}
          />
        )}
        <Button
          title="Delete"
          accessibilityLabel="Delete message"
          variant="dangerTinted"
          size="small"
          onPress={() => reportFailure(outbox.removeEntry(id))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row', alignItems: 'center', gap: 6}});
