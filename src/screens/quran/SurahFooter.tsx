import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, ListGroup, ListRow, NumberStar } from '../../components/ui';
import { useSurahs } from '../../hooks/useQuran';
import { t } from '../../i18n';
import type { Surah } from '../../services/queries/quranQueries';
import { spacing } from '../../theme';

const NEIGHBORS = [
  { offset: 1, labelKey: 'quran.nextSurah' },
  { offset: -1, labelKey: 'quran.previousSurah' },
] as const;

export function SurahFooter({ surah }: { surah: Surah }): ReactElement {
  const navigation = useNavigation();
  const { data: surahs } = useSurahs();

  function openSurah(number: number): void {
    navigation.dispatch(
      StackActions.replace('Surah', { surah: String(number) }),
    );
  }

  return (
    <View style={styles.footer}>
      {surahs && (
        <ListGroup>
          {NEIGHBORS.map(({ offset, labelKey }) => {
            const neighbor = surahs[surah.number + offset - 1];
            return (
              neighbor && (
                <ListRow
                  key={offset}
                  leading={<NumberStar number={neighbor.number} />}
                  title={neighbor.transliteration}
                  subtitle={t(labelKey)}
                  onPress={() => openSurah(neighbor.number)}
                />
              )
            );
          })}
        </ListGroup>
      )}
      {surah.translator && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('quran.translator', { name: surah.translator })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.lg, paddingTop: spacing.xl },
});
