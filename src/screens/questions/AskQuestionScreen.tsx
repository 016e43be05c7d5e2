import type { ReactElement } from 'react';
import { Screen, ScreenHeader } from '../../components/ui';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { AskQuestionForm } from './AskQuestionForm';
import { MembersOnly } from './MembersOnly';

export function AskQuestionScreen({
  navigation,
  route,
}: ScreenProps<'AskQuestion'>): ReactElement {
  const rejectedId = route.params?.rejectedId;

  function showMyQuestions(): void {
    navigation.popTo('Tabs', {
      screen: 'ReligionTab',
      params: {
        screen: 'Questions',
        params: { tab: 'mine' },
        initial: false,
        pop: true,
      },
    });
  }

  return (
    <Screen>
      <ScreenHeader
        backIcon="close"
        title={t(`questions.ask.${rejectedId ? 'editTitle' : 'title'}`)}
      />
      <MembersOnly>
        {(userId) => (
          <AskQuestionForm
            userId={userId}
            rejectedId={rejectedId}
            onQueued={showMyQuestions}
          />
        )}
      </MembersOnly>
    </Screen>
  );
}
