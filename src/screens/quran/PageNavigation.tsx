import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton, Touchable } from '../../components/ui';
import { PAGE_COUNT } from '../../domain/quran/divisions';
import { t } from '../../i18n';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { GoToSheet } from './GoToSheet';

interface PageNavigationProps {
  page: number;
  onGoToPage: (page: number) => void;
  /** Replaces the page number. */
  children?: ReactNode;
}

/** The next page is on the left, as in print. */
export function PageNavigation({
  page,
  onGoToPage,
  children,
}: PageNavigationProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-left"
        variant="plain"
        color="primary"
        isDisabled={page === PAGE_COUNT}
        label={t('quran.page.next')}
        onPress={() => onGoToPage(page + 1)}
      />
      <View style={styles.center}>
        {children ?? (
          <Touchable
            aria-label={t('quran.page.goToButton', { page })}
            onPress={() => setIsSheetVisible(true)}
            style={styles.number}
          >
            <AppText
              variant="secondary"
              weight="medium"
              color="primary"
              maxFontSizeMultiplier={1.3}
            >
              {t('quran.page.number', { page })}
            </AppText>
          </Touchable>
        )}
      </View>
      <IconButton
        icon="chevron-right"
        variant="plain"
        color="primary"
        isDisabled={page === 1}
        label={t('quran.page.previous')}
        onPress={() => onGoToPage(page - 1)}
      />
      <GoToSheet
        target="page"
        max={PAGE_COUNT}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onSelect={onGoToPage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  center: { flex: 1, alignItems: 'center' },
  number: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
});
