import type { ReactElement } from 'react';
import { AppText, ArabicText } from '../../components/ui';
import type { GuideQuotation } from '../../services/queries/guideQueries';

const SHORT_TEXT_LENGTH = 70;

interface QuotationTextProps {
  quotation: GuideQuotation;
  transliteration?: string | null;
  /** Smaller, for a card in a list. */
  isCompact?: boolean;
}

/** A verse or a hadith is never truncated, because that could change its meaning. */
export function QuotationText({
  quotation: { textAr, textFr, isQuran },
  transliteration,
  isCompact = false,
}: QuotationTextProps): ReactElement {
  const baseSize = textAr.length > SHORT_TEXT_LENGTH ? 23 : 30;
  return (
    <>
      <ArabicText
        script={isQuran ? 'quran' : 'arabic'}
        size={isCompact ? baseSize - 3 : baseSize}
        color="darkSurface"
        align="center"
      >
        {textAr}
      </ArabicText>
      {transliteration ? (
        <AppText weight="medium" color="goldText" align="center">
          {transliteration}
        </AppText>
      ) : null}
      <AppText
        variant={isCompact || transliteration ? 'body' : 'reading'}
        weight={transliteration ? 'regular' : 'medium'}
        align="center"
      >
        {textFr}
      </AppText>
    </>
  );
}
