import {Skeleton as ElementsSkeleton} from '@rneui/themed';
import type {ReactElement} from 'react';
import {type DimensionValue, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {RADIUS, useColors} from '../theme';
import {CardGroup} from './CardGroup';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function Skeleton({
  width = '100%',
  height = 14,
  radius = RADIUS.chip,
}: SkeletonProps): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <ElementsSkeleton
      aria-hidden
      animation={isMotionReduced ? 'none' : 'pulse'}
      style={{width, height, borderRadius: radius, backgroundColor: colors.neutralTint}}
      skeletonStyle={{backgroundColor: colors.border}}
    />
  );
}

/** The loading state of a card of rows. */
export function SkeletonList({rowCount = 4}: {rowCount?: number}): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <CardGroup>
        {Array.from({length: rowCount}, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={44} height={48} />
            <View style={styles.lines}>
              <Skeleton width={index % 2 === 0 ? '65%' : '50%'} />
              <Skeleton width="35%" height={12} />
            </View>
          </View>
        ))}
      </CardGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14},
  lines: {flex: 1, gap: 10},
});
