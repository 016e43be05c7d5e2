import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import {
  ActionSheet,
  Button,
  FieldMessage,
  IconButton,
  ListGroup,
  ListRow,
} from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { formatFileSize } from '../../i18n/formatQuantity';
import type { FilePicker } from '../../platform/filePicker';
import {
  copyAttachment,
  type LocalAttachment,
} from '../../services/partners/attachmentFiles';
import { colors } from '../../theme';

interface AttachmentFieldProps {
  addLabel: string;
  value: LocalAttachment | null;
  error: string | undefined;
  isCopying: boolean;
  onChange: (attachment: LocalAttachment | null) => void;
  onError: (message: string) => void;
  onCopyingChange: (isCopying: boolean) => void;
}

export function AttachmentField({
  addLabel,
  value,
  error,
  isCopying,
  onChange,
  onError,
  onCopyingChange,
}: AttachmentFieldProps): ReactElement {
  const { adapters, reportError } = useServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function pickAttachment(method: keyof FilePicker): Promise<void> {
    try {
      const file = await adapters.filePicker[method]();
      if (!file) return;
      onCopyingChange(true);
      const result = await copyAttachment(adapters.fileSystem, file);
      if (typeof result === 'string')
        onError(t(`partners.attachment.${result}`));
      else onChange(result);
    } catch (cause) {
      reportError(cause);
      onError(t('partners.attachment.copyFailed'));
    } finally {
      onCopyingChange(false);
    }
  }

  function renderRow(): ReactElement {
    if (isCopying) {
      return (
        <ListRow
          leading={<ActivityIndicator aria-hidden color={colors.primary} />}
          title={t('partners.attachment.copying')}
        />
      );
    }
    if (!value) {
      return (
        <ListRow
          icon="paperclip"
          title={addLabel}
          subtitle={t('partners.attachment.formats')}
          onPress={() => setIsSheetVisible(true)}
        />
      );
    }
    return (
      <ListRow
        icon="file-document-outline"
        tone={error ? 'danger' : 'default'}
        title={value.fileName}
        subtitle={formatFileSize(value.sizeBytes)}
        action={
          <IconButton
            variant="plain"
            icon="close"
            label={t('partners.attachment.remove')}
            onPress={() => onChange(null)}
          />
        }
      />
    );
  }

  return (
    <View>
      <ListGroup>{renderRow()}</ListGroup>
      <FieldMessage error={error} />
      {error && (
        <Button
          variant="text"
          label={t('partners.attachment.continueWithout')}
          onPress={() => onChange(null)}
        />
      )}
      <ActionSheet
        title={addLabel}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        actions={[
          {
            icon: 'file-document-outline',
            label: t('partners.attachment.pickDocument'),
            onPress: () => void pickAttachment('pickDocument'),
          },
          {
            icon: 'image-outline',
            label: t('partners.attachment.pickPhoto'),
            onPress: () => void pickAttachment('pickPhoto'),
          },
        ]}
      />
    </View>
  );
}
