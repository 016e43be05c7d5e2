import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, ArabicText, PatternBackground } from '../../components/ui';
import { t } from '../../i18n';
import type { Surah } from '../../services/queries/quranQueries';
import { heroGradients, radii, spacing } from '../../theme';
import { useVerseFonts } from './useVerseFonts';

const captionProps = {
  variant: 'caption',
  color: 'onDarkSecondary',
  numberOfLines: 1,
  allowFontScaling: false,
} as const;

export function SurahHeading({ surah }: { surah: Surah }): ReactElement {
  const { arabicSize } = useVerseFonts();
  return (
    <View style={styles.heading}>
      <View style={styles.banner}>
        <PatternBackground gradient={heroGradients.day} />
        <AppText {...captionProps} style={styles.caption}>
          {t('quran.surahNumber', { number: surah.number })}
        </AppText>
        <ArabicText
          role="heading"
          aria-label={surah.transliteration}
          accessibilityLanguage="fr"
          size={21}
          color="goldOnDark"
          align="center"
          allowFontScaling={false}
        >
          {`${t('quran.surahWordAr')} ${surah.nameAr}`}
        </ArabicText>
        <AppText {...captionProps} align="right" style={styles.caption}>
          {t(`quran.revelation.${surah.revelationType}`)}
        </AppText>
      </View>
      {surah.basmala && (
        <ArabicText
          script="quran"
          size={arabicSize}
          align="center"
          style={styles.basmala}
        >
          {surah.basmala}
        </ArabicText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.xs },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    overflow: 'hidden',
  },
  caption: { flex: 1 },
  basmala: { marginBottom: -spacing.md },
});
