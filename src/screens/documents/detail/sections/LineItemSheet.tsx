import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {Platform, StyleSheet, View} from 'react-native';
import type {LineItem} from '../../../../../server/src/domain/documentFields';
import {MAX_LINE_DESCRIPTION_LENGTH} from '../../../../../server/src/domain/limits';
import {BottomSheet, Button, FormTextField} from '../../../../components';
import {computeLineAmount, createLineItemSchema, getLineItemInput} from './lineItemForm';

/** A discount is a negative line, and the decimal keypad of iOS has no minus key. */
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface LineItemSheetProps {
  isVisible: boolean;
  /** Undefined for a new line. */
  lineItem: LineItem | undefined;
  currency: string | null;
  /** Receives null to remove the line. */
  onSubmit(lineItem: LineItem | null): void;
  onClose(): void;
  onClosed(): void;
}

export function LineItemSheet({
  lineItem,
  currency,
  onSubmit,
  onClose,
  ...sheetProps
}: LineItemSheetProps): ReactElement {
  const {control, handleSubmit, getValues, setValue, formState} = useForm({
    resolver: zodResolver(createLineItemSchema(currency)),
    defaultValues: getLineItemInput(lineItem),
  });
  const submitForm = handleSubmit(values => onSubmit(values));
  const fieldProps = {control, selectTextOnFocus: true, containerStyle: styles.column};

  function updateAmount(): void {
    const amount = computeLineAmount(getValues(), currency);
    if (amount !== null) {
      setValue('amount', amount, {shouldValidate: formState.isSubmitted});
    }
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={lineItem ? 'Edit line' : 'Add a line'}
      // Only Cancel discards typed text.
      onClose={formState.isDirty ? submitForm : onClose}
      headerAction={<Button title="Cancel" variant="text" size="small" onPress={onClose} />}
      footer={
        <View style={styles.row}>
          {lineItem && (
            <Button
              title="Remove line"
              variant="dangerTinted"
              onPress={() => onSubmit(null)}
              style={styles.column}
            />
          )}
          <Button title="Done" onPress={submitForm} style={styles.column} />
        </View>
      }>
      <FormTextField
        control={control}
        name="description"
        label="Description"
        maxLength={MAX_LINE_DESCRIPTION_LENGTH}
      />
      <View style={styles.row}>
        <FormTextField
          {...fieldProps}
          name="quantity"
          label="Quantity"
          keyboardType="decimal-pad"
          onChangeText={updateAmount}
        />
        <FormTextField
          {...fieldProps}
          name="unitPrice"
          label="Unit price"
          keyboardType={SIGNED_KEYBOARD}
          onChangeText={updateAmount}
        />
      </View>
      <View style={styles.row}>
        <FormTextField
          {...fieldProps}
          name="taxRate"
          label="Tax rate (%)"
          keyboardType="decimal-pad"
        />
        <FormTextField
          {...fieldProps}
          name="amount"
          label="Net amount"
          keyboardType={SIGNED_KEYBOARD}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row', gap: 12}, column: {flex: 1}});
