import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CollectionProgress } from '../../components/news/CollectionProgress';
import { NewsByline } from '../../components/news/NewsByline';
import { NewsCover } from '../../components/news/NewsCover';
import { AppText, Card } from '../../components/ui';
import type { NewsItem } from '../../services/queries/newsQueries';
import { spacing } from '../../theme';

export function FeaturedNewsCard({ item }: { item: NewsItem }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card
      isPadded={false}
      onPress={() => navigation.navigate('NewsDetail', { id: item.id })}
      style={styles.card}
    >
      <NewsCover item={item} height={160} isBanner />
      <View style={styles.texts}>
        <NewsByline item={item} />
        <AppText variant="heading">{item.title}</AppText>
        {item.collection && <CollectionProgress collection={item.collection} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  texts: { gap: spacing.sm, padding: 14 },
});
