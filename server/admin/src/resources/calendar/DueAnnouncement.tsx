import MoonIcon from '@mui/icons-material/DarkMode';
import { Avatar, Box, Button, Stack, Typography } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { formatDayHeading } from '../../../../src/features/calendar/formatDay';
import { colors } from '../../theme';
import { AnnouncementDialog } from './AnnouncementDialog';
import { getToday, useHijriMonths, type HijriMonth } from './useHijriMonths';

const bannerStyle = {
  p: 2.5,
  gap: 2,
  borderRadius: '24px',
  color: 'common.white',
  background: 'linear-gradient(135deg, #27405C, #111C2E)',
  alignItems: { md: 'center' },
};

const FORECAST_BUTTON_STYLE = {
  bgcolor: colors.gold,
  color: colors.darkSurface,
};
const OTHER_BUTTON_STYLE = { bgcolor: '#3A4457', color: 'common.white' };

function DueBanner({ month }: { month: HijriMonth }): ReactElement {
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  // The previous month ends on its 29th or on its 30th.
  const dates = month.possibleDates
    .filter((date) => date > month.nightOfDoubt)
    .slice(0, 2);
  return (
    <Stack direction={{ xs: 'column', md: 'row' }} sx={bannerStyle}>
      <Stack direction="row" sx={{ flex: 1, gap: 2, alignItems: 'center' }}>
        <Avatar
          sx={{
            width: 52,
            height: 52,
            bgcolor: '#111C2E',
            color: colors.goldOnDark,
            border: `1px solid ${colors.gold}`,
          }}
        >
          <MoonIcon />
        </Avatar>
        <Box>
          <Typography variant="h6" component="h2">
            {getToday() === month.nightOfDoubt
              ? 'Ce soir, c’est la nuit du doute'
              : 'Le mois n’est pas encore annoncé'}
          </Typography>
          <Typography variant="body2">
            Annoncez le premier jour de {month.name} {month.year}&nbsp;: les
            dates de l’application suivront.
          </Typography>
        </Box>
      </Stack>
      <Stack direction="row" sx={{ gap: 1.5, flexWrap: 'wrap' }}>
        {dates.map((date) => (
          <Button
            key={date}
            variant="contained"
            onClick={() => setChosenDate(date)}
            sx={{
              flex: 1,
              minHeight: 44,
              whiteSpace: 'nowrap',
              minWidth: 'max-content',
              ...(date === month.startDate
                ? FORECAST_BUTTON_STYLE
                : OTHER_BUTTON_STYLE),
            }}
          >
            {formatDayHeading(date)}
          </Button>
        ))}
      </Stack>
      {chosenDate && (
        <AnnouncementDialog
          month={month}
          initialDate={chosenDate}
          onClose={() => setChosenDate(null)}
        />
      )}
    </Stack>
  );
}

/** Asks for the announcement from the night of doubt, until it is made. */
export function DueAnnouncement(): ReactElement | null {
  const month = useHijriMonths().data?.find(({ isDue }) => isDue);
  return month ? <DueBanner month={month} /> : null;
}
