import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {makeStyles, RADIUS} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {StatusChip, type StatusChipProps} from './StatusChip';
import {Touchable} from './Touchable';

interface ConnectionRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  chips: StatusChipProps[];
  onPress?(): void;
}

/** A connection to another service, with its state as chips. */
export function ConnectionRow({
  icon,
  title,
  subtitle,
  chips,
  onPress,
}: ConnectionRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {!isLargeText && (
        <View style={styles.badge}>
          <Icon name={icon} size={24} color="primaryText" />
        </View>
      )}
      <View style={styles.texts}>
        <AppText weight="semiBold">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
        <View style={styles.chips}>
          {chips.map(chip => (
            <StatusChip key={chip.label} {...chip} />
          ))}
        </View>
      </View>
    </>
  );
  return onPress ? (
    <Touchable feedback="highlight" onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14},
  badge: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.primaryTint,
  },
  texts: {flex: 1, gap: 2},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 4},
}));
