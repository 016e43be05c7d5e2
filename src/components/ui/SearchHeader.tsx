import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { IconButton } from './IconButton';
import { screenStyles } from './ScreenBody';
import { ScreenHeader } from './ScreenHeader';
import { SearchField } from './SearchField';

interface SearchHeaderProps {
  title: string;
  searchLabel: string;
  searchText: string;
  onSearchTextChange: (searchText: string) => void;
}

/** A `ScreenHeader` whose button reveals a search field. Closing the field clears it. */
export function SearchHeader({
  title,
  searchLabel,
  searchText,
  onSearchTextChange,
}: SearchHeaderProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  // Memoized, so that a keystroke does not render the header again.
  const toggleButton = useMemo(
    () => (
      <IconButton
        icon={isOpen ? 'close' : 'magnify'}
        label={t(isOpen ? 'common.closeSearch' : 'common.search')}
        onPress={() => {
          setIsOpen(!isOpen);
          onSearchTextChange('');
        }}
      />
    ),
    [isOpen, onSearchTextChange],
  );

  return (
    <>
      <ScreenHeader title={title} action={toggleButton} />
      {isOpen && (
        <View style={screenStyles.toolbar}>
          <SearchField
            autoFocus
            label={searchLabel}
            value={searchText}
            onChangeText={onSearchTextChange}
          />
        </View>
      )}
    </>
  );
}
