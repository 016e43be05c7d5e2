import BackIcon from '@mui/icons-material/ArrowBack';
import { Alert, Box, Button, Card } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Form, Loading, Title } from 'react-admin';
import { Link, useParams } from 'react-router';
import { FORM_PAGE_STYLE } from '../../components/ResourceForm';
import { AnswerEditor } from './AnswerEditor';
import { QuestionPanel } from './QuestionPanel';
import { fetchAssignedQuestion, toAnswerValues } from './useAssignedQuestion';

export function AnswerPage(): ReactElement {
  const { id = '' } = useParams();
  // Read once per visit: a cached or refetched draft would replace the text being typed.
  const {
    data: question,
    error,
    refetch,
  } = useQuery({
    queryKey: ['assigned-question', id],
    queryFn: () => fetchAssignedQuestion(id),
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });

  return (
    <Box sx={FORM_PAGE_STYLE}>
      <Title
        title={
          question?.answeredAt ? 'Votre réponse' : 'Répondre à la question'
        }
      />
      <Button
        component={Link}
        to="/assigned-questions"
        startIcon={<BackIcon />}
        sx={{ my: 1 }}
      >
        Toutes mes questions
      </Button>
      {error && (
        <Alert
          severity="error"
          action={<Button onClick={() => void refetch()}>Réessayer</Button>}
        >
          {error.message}
        </Alert>
      )}
      {!question && !error && <Loading />}
      {question && (
        <Card key={id} sx={{ p: { xs: 2, sm: 3 } }}>
          <QuestionPanel question={question} text={question.publishedText} />
          <Form defaultValues={toAnswerValues(question)}>
            <AnswerEditor initialQuestion={question} />
          </Form>
        </Card>
      )}
    </Box>
  );
}
