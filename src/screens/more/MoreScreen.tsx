import type { ReactElement } from 'react';
import {
  ComingSoonRow,
  LargeTitle,
  ListGroup,
  ListRow,
  Screen,
  ScreenBody,
} from '../../components/ui';
import { useBookmarks } from '../../hooks/useBookmarks';
import { useDownloadedBytes } from '../../hooks/useDownloads';
import { t } from '../../i18n';
import { formatFileSize } from '../../i18n/formatQuantity';
import type { ScreenProps } from '../../navigation/types';
import { AccountCard } from './AccountCard';

export function MoreScreen({ navigation }: ScreenProps<'More'>): ReactElement {
  const bookmarkCount = useBookmarks().length;
  const downloadedBytes = useDownloadedBytes();
  return (
    <Screen>
      <ScreenBody>
        <LargeTitle title={t('more.title')} subtitle={t('more.subtitle')} />
        <AccountCard />
        <ListGroup>
          <ListRow
            icon="bookmark-outline"
            title={t('more.bookmarks')}
            value={bookmarkCount > 0 ? String(bookmarkCount) : undefined}
            onPress={() => navigation.navigate('Bookmarks')}
          />
          <ListRow
            icon="bell-outline"
            title={t('more.notifications')}
            onPress={() => navigation.navigate('NotificationPreferences')}
          />
          <ListRow
            icon="tray-arrow-down"
            title={t('more.downloads')}
            value={
              downloadedBytes > 0 ? formatFileSize(downloadedBytes) : undefined
            }
            onPress={() => navigation.navigate('Downloads')}
          />
        </ListGroup>
        <ListGroup>
          <ComingSoonRow
            icon="theme-light-dark"
            title={t('more.appearance')}
            message={t('more.appearanceNotice')}
          />
          <ComingSoonRow
            icon="translate"
            title={t('more.language')}
            message={t('more.languageNotice')}
          />
          <ListRow
            icon="information-outline"
            title={t('more.about')}
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
      </ScreenBody>
    </Screen>
  );
}
