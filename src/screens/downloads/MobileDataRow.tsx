import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListGroup, ListRow, OptionSheet } from '../../components/ui';
import { MOBILE_DATA_POLICIES } from '../../domain/downloads/downloadState';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';

export function MobileDataRow(): ReactElement {
  const { settingsStore } = useServices().downloads;
  const policy = useStore(settingsStore, (state) => state.mobileDataPolicy);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t('downloads.mobileData.title');
  return (
    <>
      <ListGroup>
        <ListRow
          icon="signal"
          title={title}
          subtitle={t(`downloads.mobileData.${policy}.label`)}
          onPress={() => setIsSheetVisible(true)}
        />
      </ListGroup>
      <OptionSheet
        label={title}
        options={MOBILE_DATA_POLICIES.map((value) => ({
          value,
          label: t(`downloads.mobileData.${value}.label`),
          description: t(`downloads.mobileData.${value}.description`),
        }))}
        value={policy}
        onChange={(mobileDataPolicy) =>
          settingsStore.setState({ mobileDataPolicy })
        }
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
