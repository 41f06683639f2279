import type {ReactElement, Ref} from 'react';
import {View, type ViewProps} from 'react-native';
import {makeStyles} from '../../../../theme';

interface FlaggedAreaProps extends ViewProps {
  isFlagged: boolean;
  ref?: Ref<View>;
}

/** The padded surface of a form row, amber while a person must check it. */
export function FlaggedArea({isFlagged, style, ...viewProps}: FlaggedAreaProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      collapsable={false}
      {...viewProps}
      style={[styles.area, isFlagged && styles.flagged, style]}
    />
  );
}

const useStyles = makeStyles(({colors}) => ({
  area: {gap: 6, paddingLeft: 14, paddingRight: 12, paddingVertical: 8},
  flagged: {
    paddingLeft: 11,
    borderLeftWidth: 3,
    borderLeftColor: colors.warningAccent,
    backgroundColor: colors.warningTint,
  },
}));
