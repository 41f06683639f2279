import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, SCREEN_MARGIN} from '../theme';
import {AppText} from './AppText';

interface TabHeaderProps {
  /** A string, or an element such as the workspace selector. */
  title: string | ReactElement;
  actions?: ReactNode;
  /** A second row, such as a search field. */
  children?: ReactNode;
}

/** The header of a tab's screen. It includes the top safe area. */
export function TabHeader({title, actions, children}: TabHeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        {paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right},
      ]}>
      <View style={styles.bar}>
        <View style={styles.title}>
          {typeof title === 'string' ? (
            <AppText role="heading" variant="title" numberOfLines={2}>
              {title}
            </AppText>
          ) : (
            title
          )}
        </View>
        {actions}
      </View>
      {children ? <View style={styles.secondRow}>{children}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  header: {borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.card},
  bar: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 6,
  },
  title: {flex: 1, alignItems: 'flex-start'},
  secondRow: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12},
}));
