import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ContentPlaceholder } from '../../components/ContentPlaceholder';
import { HeroCard } from '../../components/HeroCard';
import {
  AppText,
  Button,
  ListGroup,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '../../components/ui';
import { useGuide } from '../../hooks/useGuide';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { FirstStepRow } from './FirstStepRow';
import { FirstStepsProgress } from './FirstStepsProgress';
import { useFirstSteps } from './useFirstSteps';

export function FirstStepsScreen({
  navigation,
}: ScreenProps<'FirstSteps'>): ReactElement {
  const query = useGuide();
  const firstSteps = useFirstSteps();
  const { guides, nextGuide, checklist } = firstSteps;
  const title = t('guide.firstSteps.title');
  if (guides.length === 0) {
    return <ContentPlaceholder title={title} query={query} reason="empty" />;
  }

  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenBody>
        <HeroCard>
          <AppText role="heading" variant="title" color="onDark" align="center">
            {t(`guide.firstSteps.${nextGuide ? 'heading' : 'finished'}`)}
          </AppText>
          <AppText variant="secondary" color="onDarkSecondary" align="center">
            {t(`guide.firstSteps.${nextGuide ? 'introduction' : 'conclusion'}`)}
          </AppText>
          <FirstStepsProgress {...firstSteps} />
          {nextGuide && (
            <Button
              variant="gold"
              label={t(
                checklist.checkedCount === 0
                  ? 'guide.steps.start'
                  : 'guide.firstSteps.continue',
              )}
              onPress={() => navigation.push('GuideItem', { id: nextGuide.id })}
              style={styles.button}
            />
          )}
        </HeroCard>
        <ListGroup>
          {guides.map((guide, index) => (
            <FirstStepRow
              key={guide.id}
              guide={guide}
              number={index + 1}
              isNext={guide === nextGuide}
              checklist={checklist}
            />
          ))}
        </ListGroup>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'stretch', marginTop: spacing.sm },
});
