import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../../components/ui';
import { t } from '../../i18n';
import type { ArabicLetter } from '../../services/queries/arabicQueries';
import { GlyphGrid, GlyphTile } from './GlyphTile';

export function AlphabetGrid({
  letters,
}: {
  letters: ArabicLetter[];
}): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <AppText variant="secondary" color="textSecondary" align="center">
        {t('arabic.alphabetHint')}
      </AppText>
      <GlyphGrid>
        {letters.map(({ id, position, textAr, name }) => (
          <GlyphTile
            key={id}
            glyph={textAr}
            caption={name}
            label={t('arabic.letter.label', { name })}
            onPress={() =>
              navigation.navigate('ArabicLetter', {
                position: String(position),
              })
            }
          />
        ))}
      </GlyphGrid>
    </>
  );
}
