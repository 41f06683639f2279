import {useIsFocused} from '@react-navigation/native';
import {useMutation, useQuery} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {ConfirmSheet, ListRow, Notice} from '../../components';
import {useAccount} from '../../context/AccountContext';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import {getErrorMessage} from '../../services/api/getErrorMessage';
import {measureCache} from '../../services/cache/measureCache';
import {formatFileSize} from '../../utils/formatFileSize';

export function CacheRow(): ReactElement {
  const {documentCache, platform} = useServices();
  const {key: accountKey} = useAccount();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const {data: sizeBytes, refetch} = useQuery({
    queryKey: ['cacheSize', accountKey],
    queryFn: () => measureCache(platform, accountKey),
    enabled: useIsFocused(),
  });
  const deletion = useMutation({
    mutationFn: () => documentCache.clearCache(),
    async onSuccess() {
      await refetch();
      setIsConfirming(false);
      showToast('Local cache deleted');
    },
  });

  function openConfirmation(): void {
    deletion.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <ListRow
        icon="broom"
        title="Delete local cache"
        value={sizeBytes === undefined ? undefined : formatFileSize(sizeBytes)}
        onPress={openConfirmation}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Delete local cache?"
        message="This removes the copies kept for offline viewing. Your documents stay in your workspace, and scans, edits and messages that haven’t been sent stay on this device."
        confirmLabel="Delete cache"
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.error && getErrorMessage(deletion.error)}
        onConfirm={() => deletion.mutate()}
        onClose={() => setIsConfirming(false)}>
        {!isOnline && (
          <Notice
            tone="warning"
            message="You’re offline, so you won’t see your documents until you’re back."
          />
        )}
      </ConfirmSheet>
    </>
  );
}
