import type { ReactElement } from 'react';
import { AppText, ArabicText, Notice } from '../../components/ui';
import { useInvocationState } from '../../hooks/useInvocations';
import type { Invocation } from '../../services/queries/invocationQueries';
import { textVariants } from '../../theme';

interface InvocationTextProps {
  invocation: Invocation;
  align?: 'center';
}

/** The Arabic, its transliteration, its translation and its note, at the user's size. */
export function InvocationText({
  invocation: { textAr, transliteration, textFr, note, isQuranic },
  align,
}: InvocationTextProps): ReactElement {
  const scale = useInvocationState((state) => state.textScalePercent) / 100;
  const isTransliterationVisible = useInvocationState(
    (state) => state.isTransliterationVisible,
  );

  function getScaledStyle(variant: 'body' | 'reading') {
    const { fontSize, lineHeight } = textVariants[variant];
    return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
  }

  return (
    <>
      <ArabicText
        size={(isQuranic ? 24 : 26) * scale}
        script={isQuranic ? 'quran' : 'arabic'}
        align={align}
      >
        {textAr}
      </ArabicText>
      {isTransliterationVisible && (
        <AppText color="goldText" align={align} style={getScaledStyle('body')}>
          {transliteration}
        </AppText>
      )}
      <AppText align={align} style={getScaledStyle('reading')}>
        {textFr}
      </AppText>
      {note && <Notice message={note} />}
    </>
  );
}
