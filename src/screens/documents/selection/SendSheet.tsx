import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  BottomSheet,
  Button,
  CardGroup,
  ErrorState,
  Notice,
  RadioRow,
  SkeletonList,
} from '../../../components';
import {useServices} from '../../../context/ServicesContext';
import {useToast} from '../../../context/ToastContext';
import {useWorkspace} from '../../../context/WorkspaceContext';
import type {SendTarget} from '../../../services/destinations/createDestinationService';
import type {ListedDocument} from '../../../types/documents';
import {formatCount} from '../../../utils/formatCount';
import {DESTINATION_KINDS} from '../../destinations/destinationKinds';
import {getDestinationErrorMessage} from '../../destinations/destinationMessages';
import {NoDestinationNotice} from '../../destinations/NoDestinationNotice';
import {useSendTargets} from '../../destinations/useDestinations';
import type {BulkSheetProps} from './useBulkAction';

/** With an unsent edit, the destination would receive the earlier values. */
export function canSendDocument({permissions, hasPendingEdit}: ListedDocument): boolean {
  return permissions.canSend && !hasPendingEdit;
}

export function SendSheet({
  isVisible,
  documents,
  onClose,
  onApplied,
}: BulkSheetProps): ReactElement {
  const {destinations} = useServices();
  const {id: workspaceId} = useWorkspace();
  const showToast = useToast();
  const {data: targets, error, isPending, isFetching, refetch} = useSendTargets(isVisible);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const target = targets?.find(({id}) => id === chosenId) ?? targets?.[0];
  const documentIds = documents.filter(canSendDocument).map(({id}) => id);
  const skippedCount = documents.length - documentIds.length;

  const sending = useMutation({
    mutationFn: ({id}: SendTarget) =>
      destinations.sendDocuments({workspaceId, documentIds, destinationId: id}),
    onSuccess({succeededIds, failures}, {kind}) {
      const summary = `Sending ${formatCount(succeededIds.length, 'document')} to ${DESTINATION_KINDS[kind].name}.`;
      if (failures.length > 0) {
        showToast(`${summary} ${failures.length} not sent: open one to see why.`, {tone: 'error'});
      } else {
        showToast(summary);
      }
      onClose();
      onApplied(failures.map(({documentId}) => documentId));
    },
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={`Send ${formatCount(documentIds.length, 'document')}`}
      onClose={onClose}
      onClosed={() => {
        sending.reset();
        setChosenId(null);
      }}
      footer={
        target && (
          <Button
            title={`Send to ${DESTINATION_KINDS[target.kind].name}`}
            icon="send-outline"
            isLoading={sending.isPending}
            onPress={() => sending.mutate(target)}
          />
        )
      }>
      <View style={styles.content}>
        {isPending && <SkeletonList rowCount={2} />}
        {!targets && error && (
          <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
        )}
        {targets?.length === 0 && <NoDestinationNotice onLeave={onClose} />}
        {target && (
          <CardGroup isOutlined>
            {targets?.map(({id, kind, host, isDefault}) => (
              <RadioRow
                key={id}
                icon={DESTINATION_KINDS[kind].icon}
                title={DESTINATION_KINDS[kind].name}
                subtitle={isDefault ? `${host} · Default` : host}
                isSelected={id === target.id}
                onPress={() => setChosenId(id)}
              />
            ))}
          </CardGroup>
        )}
        {target && skippedCount > 0 && (
          <Notice
            message={`${formatCount(skippedCount, 'document isn’t', 'documents aren’t')} ready and won’t be sent.`}
          />
        )}
        {sending.error && (
          <Notice tone="error" message={getDestinationErrorMessage(sending.error)} />
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({content: {gap: 12}});
