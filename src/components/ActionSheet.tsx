import {type ReactElement, useRef} from 'react';
import {BottomSheet, type BottomSheetProps} from './BottomSheet';
import {CardGroup} from './CardGroup';
import {ListRow, type ListRowProps} from './ListRow';

export interface SheetAction extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'isDestructive' | 'isDisabled'
> {
  /** Called after the sheet has closed, so it may open a picker or another sheet. */
  onPress(): void;
}

interface ActionSheetProps extends Pick<BottomSheetProps, 'isVisible' | 'title' | 'onClose'> {
  actions: SheetAction[];
}

/** Keep it mounted after `onClose`: the chosen action runs when the closing animation ends. */
export function ActionSheet({actions, ...sheetProps}: ActionSheetProps): ReactElement {
  const chosenActionRef = useRef<SheetAction | null>(null);

  function chooseAction(action: SheetAction): void {
    chosenActionRef.current = action;
    sheetProps.onClose();
  }

  function runChosenAction(): void {
    const action = chosenActionRef.current;
    chosenActionRef.current = null;
    action?.onPress();
  }

  return (
    <BottomSheet {...sheetProps} onClosed={runChosenAction}>
      <CardGroup isOutlined>
        {actions.map(action => (
          <ListRow
            key={action.title}
            {...action}
            hasChevron={false}
            onPress={() => chooseAction(action)}
          />
        ))}
      </CardGroup>
    </BottomSheet>
  );
}
