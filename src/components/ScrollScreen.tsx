import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {type ReactElement, type ReactNode, useContext, useState} from 'react';
import {RefreshControl, ScrollView, type StyleProp, View, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CONTENT_COLUMN, makeStyles, SCREEN_MARGIN, useColors} from '../theme';
import {logError} from '../utils/logError';
import {KeyboardAvoidingContainer} from './KeyboardAvoidingContainer';

interface ScrollScreenProps {
  children: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Enables pull to refresh. The spinner shows until the promise settles. */
  onRefresh?(): Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The body of a screen or a form: a centred column that scrolls and avoids the keyboard. */
export function ScrollScreen({
  children,
  footer,
  onRefresh,
  contentStyle,
}: ScrollScreenProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh?.().catch(error => logError('Pull to refresh', error));
    setIsRefreshing(false);
  }

  return (
    <KeyboardAvoidingContainer
      coveredInset={bottomInset}
      style={{paddingLeft: insets.left, paddingRight: insets.right}}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          {paddingBottom: SCREEN_MARGIN + (footer ? 0 : bottomInset)},
          contentStyle,
        ]}
        refreshControl={
          onRefresh && (
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={refreshContent}
              colors={[colors.primary]}
              tintColor={colors.textSecondary}
            />
          )
        }>
        {children}
      </ScrollView>
      {footer ? (
        <View style={[styles.footer, {paddingBottom: bottomInset}]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingContainer>
  );
}

const useStyles = makeStyles(({colors}) => ({
  content: {...CONTENT_COLUMN, flexGrow: 1, paddingHorizontal: SCREEN_MARGIN},
  footer: {borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card},
  footerContent: {...CONTENT_COLUMN, gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12},
}));
