import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { FlatListProps } from 'react-native';
import { VirtualList } from '../../components/ui';
import type { PublicAnswer } from '../../services/queries/questionQueries';
import { QuestionByline } from './QuestionByline';
import { QuestionCard } from './QuestionCard';

/** The result list of `AutocompleteInput`. A new `extraData` scrolls it back to the top. */
export function PublicAnswerList(
  props: FlatListProps<PublicAnswer>,
): ReactElement {
  const navigation = useNavigation();
  return (
    <VirtualList
      scrollResetKey={String(props.extraData)}
      data={Array.from(props.data ?? [])}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <QuestionCard
          byline={<QuestionByline topic={item.topic} date={item.answeredAt} />}
          text={item.text}
          excerpt={item.excerpt}
          scholarTitle={item.scholarTitle}
          onPress={() => navigation.navigate('PublicAnswer', { id: item.id })}
        />
      )}
      keyboardDismissMode="on-drag"
      onEndReached={() => props.onEndReached?.({ distanceFromEnd: 0 })}
      refreshing={props.refreshing}
      onRefresh={props.onRefresh}
      ListFooterComponent={props.ListFooterComponent}
    />
  );
}
