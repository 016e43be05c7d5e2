import { useState, type ReactElement } from 'react';
import licenses from '../../../assets/licenses.json';
import {
  AppText,
  ListGroupItem,
  ListRow,
  Screen,
  ScreenHeader,
  Sheet,
  VirtualList,
} from '../../components/ui';
import { t } from '../../i18n';

export function LicensesScreen(): ReactElement {
  const [selectedPackage, setSelectedPackage] = useState(licenses[0]);
  const [isTextVisible, setIsTextVisible] = useState(false);
  return (
    <Screen>
      <ScreenHeader title={t('about.software')} />
      <VirtualList
        data={licenses}
        keyExtractor={({ name }) => name}
        renderItem={({ item, index }) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={index === licenses.length - 1}
          >
            <ListRow
              title={item.name}
              value={item.license}
              onPress={() => {
                setSelectedPackage(item);
                setIsTextVisible(true);
              }}
            />
          </ListGroupItem>
        )}
      />
      <Sheet
        title={selectedPackage?.name ?? ''}
        isVisible={isTextVisible}
        onClose={() => setIsTextVisible(false)}
      >
        <AppText variant="secondary" accessibilityLanguage="en">
          {selectedPackage?.text}
        </AppText>
      </Sheet>
    </Screen>
  );
}
