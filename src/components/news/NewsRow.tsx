import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NewsItem } from '../../services/queries/newsQueries';
import { spacing } from '../../theme';
import { AppText, Touchable } from '../ui';
import { CollectionProgress } from './CollectionProgress';
import { NewsByline } from './NewsByline';
import { NewsCover } from './NewsCover';

export const NewsRow = memo(function NewsRow({
  item,
}: {
  item: NewsItem;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('NewsDetail', { id: item.id })}
      style={styles.row}
    >
      <NewsCover item={item} height={76} />
      <View style={styles.texts}>
        <NewsByline item={item} />
        <AppText variant="label" numberOfLines={3}>
          {item.title}
        </AppText>
        {item.collection && <CollectionProgress collection={item.collection} />}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xs },
});
