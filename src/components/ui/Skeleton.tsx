import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { t } from '../../i18n';
import { colors, radii, spacing } from '../../theme';
import { ListGroup } from './ListGroup';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

export function Skeleton({
  width = '100%',
  height = 12,
}: SkeletonProps): ReactElement {
  return <View style={[styles.block, { width, height }]} />;
}

interface ListSkeletonProps {
  rowCount?: number;
  coverSize?: number;
}

export function ListSkeleton({
  rowCount = 5,
  coverSize = 76,
}: ListSkeletonProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            {coverSize > 0 && <Skeleton width={coverSize} height={coverSize} />}
            <View style={styles.lines}>
              <Skeleton width="35%" />
              <Skeleton width="95%" />
              <Skeleton width="65%" />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.cover, backgroundColor: colors.surfaceMuted },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  lines: { flex: 1, gap: 10 },
});
