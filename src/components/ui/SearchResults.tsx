import type { FunctionComponent, ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
  type FlatListProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { AutocompleteInput } from 'react-native-autocomplete-input';
import { screenStyles } from './ScreenBody';

interface SearchResultsProps<Item> {
  /** The search field, and the filters under it. */
  controls: ReactElement;
  controlsStyle?: StyleProp<ViewStyle>;
  data: Item[];
  List: FunctionComponent<FlatListProps<Item>>;
  listProps?: Partial<Omit<FlatListProps<Item>, 'data'>>;
  /** Replaces the list while `data` is empty. */
  emptyState: ReactNode;
}

/** A search whose results fill the screen and follow the typing. */
export function SearchResults<Item>({
  controls,
  controlsStyle,
  data,
  List,
  listProps,
  emptyState,
}: SearchResultsProps<Item>): ReactElement {
  const hasResults = data.length > 0;
  return (
    <>
      <AutocompleteInput
        data={data}
        renderTextInput={() => controls}
        renderResultList={List}
        flatListProps={listProps}
        hideResults={!hasResults}
        containerStyle={hasResults ? screenStyles.fill : styles.inputOnly}
        inputContainerStyle={[
          screenStyles.toolbar,
          styles.input,
          controlsStyle,
        ]}
        listContainerStyle={screenStyles.fill}
      />
      {!hasResults && emptyState}
    </>
  );
}

const styles = StyleSheet.create({
  // The library gives its container `flex: 1` on Android.
  inputOnly: { flex: 0, flexBasis: 'auto' },
  input: { borderWidth: 0 },
});
