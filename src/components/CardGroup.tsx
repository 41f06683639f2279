import {Children, isValidElement, type ReactElement, type ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {makeStyles, RADIUS} from '../theme';

interface CardGroupProps {
  children: ReactNode;
  /** Draws a border, for a card on a sheet, whose background has the same colour. */
  isOutlined?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A rounded card with a divider between its children. */
export function CardGroup({children, isOutlined, style}: CardGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, isOutlined && styles.outlined, style]}>
      {Children.toArray(children).map((child, index) => (
        <View key={isValidElement(child) ? child.key : index} style={index > 0 && styles.divided}>
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  card: {borderRadius: RADIUS.card, backgroundColor: colors.card, overflow: 'hidden'},
  outlined: {borderWidth: 1, borderColor: colors.border},
  divided: {borderTopWidth: 1, borderTopColor: colors.border},
}));
