import DoneIcon from '@mui/icons-material/CheckCircle';
import NextIcon from '@mui/icons-material/ChevronRight';
import TodoIcon from '@mui/icons-material/RadioButtonUnchecked';
import { Box, ListItem, ListItemButton, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import type { Schemas } from '../api/client';
import { DashboardCard, ROW_STYLE } from './DashboardCard';

type Checklist = Schemas['LaunchChecklist'];

interface Step {
  key: keyof Checklist;
  label: string;
  path?: string;
  /** Shown until the step is done. */
  hint?: string;
}

const STEPS: Step[] = [
  { key: 'hasNews', label: 'Publier une actualité', path: '/news/create' },
  {
    key: 'hasScholar',
    label: 'Inviter un savant',
    path: '/users',
    hint: 'Coché quand son compte est activé.',
  },
  {
    key: 'hasPartner',
    label: 'Ajouter un partenaire',
    path: '/partners/create',
  },
  {
    key: 'hasLessons',
    label: 'Publier une série de cours',
    path: '/lesson-series',
  },
  {
    key: 'hasSecondEditor',
    label: 'Ouvrir un second compte de rédaction',
    path: '/users',
  },
  {
    key: 'hasRecitation',
    label: 'Importer une récitation',
    hint: 'À demander à la personne qui gère le serveur.',
  },
];

function StepRow({
  step: { label, path, hint },
  isDone,
}: {
  step: Step;
  isDone: boolean;
}): ReactElement {
  const content = (
    <>
      {isDone ? (
        <DoneIcon titleAccess="Fait" color="primary" fontSize="small" />
      ) : (
        <TodoIcon titleAccess="À faire" color="action" fontSize="small" />
      )}
      <Box sx={{ flex: 1, color: isDone ? 'text.secondary' : 'text.primary' }}>
        {label}
        {!isDone && hint && (
          <Typography color="textSecondary" sx={{ fontSize: 12 }}>
            {hint}
          </Typography>
        )}
      </Box>
    </>
  );
  return path && !isDone ? (
    <ListItemButton component={Link} to={path} sx={ROW_STYLE}>
      {content}
      <NextIcon color="action" fontSize="small" />
    </ListItemButton>
  ) : (
    <ListItem component="div" sx={ROW_STYLE}>
      {content}
    </ListItem>
  );
}

/** It disappears with its last step. */
export function LaunchChecklist({
  checklist,
}: {
  checklist: Checklist;
}): ReactElement | null {
  const doneCount = STEPS.filter(({ key }) => checklist[key]).length;
  if (doneCount === STEPS.length) return null;
  return (
    <DashboardCard
      title="Avant l’ouverture"
      caption={`${doneCount} sur ${STEPS.length}`}
    >
      {STEPS.map((step) => (
        <StepRow key={step.key} step={step} isDone={checklist[step.key]} />
      ))}
    </DashboardCard>
  );
}
