import { createTheme } from '@mui/material';
import { frFR } from '@mui/material/locale';
import { defaultTheme } from 'react-admin';

export const colors = {
  background: '#F7F3E9',
  surface: '#FFFDF8',
  mutedSurface: '#EFEBDF',
  border: '#E6E2D4',
  text: '#1B2622',
  secondaryText: '#55635C',
  primary: '#2E6F59',
  primaryTint: '#DCEEE5',
  darkSurface: '#16302A',
  gold: '#D8BA61',
  goldTint: '#F7EFD2',
  goldBorder: '#EBDCA4',
  goldText: '#7A5F2A',
  goldOnDark: '#F5E6B0',
  error: '#B3392F',
  errorTint: '#FBEAE7',
  errorBorder: '#F0C9C2',
};

/** Only the Latin subsets of Readex Pro are loaded: its Arabic lacks the Quranic marks. */
export const FONT_FAMILY = '"Readex Pro", Amiri, sans-serif';
export const ARABIC_FONT_FAMILY = 'Amiri, "Readex Pro", serif';

export const ARABIC_STYLE = {
  fontFamily: ARABIC_FONT_FAMILY,
  fontSize: 24,
  lineHeight: 1.9,
};

const PHONE = '@media (max-width: 599.95px)';

export const theme = createTheme(
  {
    palette: {
      primary: { main: colors.primary },
      secondary: { main: colors.darkSurface },
      error: { main: colors.error },
      success: { main: colors.primary },
      info: { main: colors.primary },
      warning: {
        main: colors.goldText,
        light: colors.gold,
        dark: colors.goldText,
      },
      background: { default: colors.background, paper: colors.surface },
      text: { primary: colors.text, secondary: colors.secondaryText },
      divider: colors.border,
    },
    shape: { borderRadius: 12 },
    typography: {
      fontFamily: FONT_FAMILY,
      fontWeightBold: 600,
      h5: { fontWeight: 600 },
      h6: { fontWeight: 600, fontSize: 18 },
      button: { textTransform: 'none' },
    },
    sidebar: { width: 252, closedWidth: 0 },
    components: {
      ...defaultTheme.components,
      MuiAppBar: { defaultProps: { elevation: 0 } },
      MuiButton: { defaultProps: { disableElevation: true } },
      MuiTextField: {
        defaultProps: {
          variant: 'outlined',
          margin: 'dense',
          size: 'small',
          fullWidth: true,
        },
      },
      MuiFormControl: {
        defaultProps: {
          variant: 'outlined',
          margin: 'dense',
          size: 'small',
          fullWidth: true,
        },
      },
      MuiOutlinedInput: {
        styleOverrides: { root: { background: colors.surface } },
      },
      MuiCard: {
        defaultProps: { variant: 'outlined' },
        styleOverrides: { root: { borderRadius: 20 } },
      },
      MuiDialog: {
        styleOverrides: { paper: { borderRadius: 20, padding: 8 } },
      },
      MuiTableCell: {
        styleOverrides: {
          root: { borderColor: colors.border },
          sizeSmall: { paddingBlock: 10 },
          head: { color: colors.secondaryText, whiteSpace: 'nowrap' },
        },
      },
      // On a phone, a row is a small card whose cells wrap.
      RaDataTable: {
        styleOverrides: {
          root: {
            [PHONE]: {
              '& table, & tbody': { display: 'block' },
              '& thead, & td:empty': { display: 'none' },
              '& tr': {
                display: 'flex',
                flexWrap: 'wrap',
                alignItems: 'center',
                gap: '6px 12px',
                padding: '12px 16px',
                borderBottom: `1px solid ${colors.border}`,
              },
              '& td': {
                padding: 0,
                border: 0,
                width: 'auto',
                maxWidth: '100%',
              },
            },
          },
        },
      },
      RaFilterFormInput: {
        styleOverrides: {
          root: {
            [PHONE]: {
              flex: '1 1 150px',
              width: 'auto',
              '& .MuiFormControl-root': { minWidth: 0 },
              '& .RaFilterFormInput-spacer': { display: 'none' },
            },
          },
        },
      },
      RaFilterForm: { styleOverrides: { root: { [PHONE]: { columnGap: 8 } } } },
      RaListToolbar: {
        styleOverrides: { root: { [PHONE]: { background: 'none' } } },
      },
      RaTopToolbar: {
        styleOverrides: { root: { [PHONE]: { display: 'contents' } } },
      },
      RaLayout: {
        styleOverrides: {
          root: {
            minWidth: 0,
            '& .RaLayout-content': {
              minWidth: 0,
              padding: '8px min(24px, 2vw) 32px',
              // Clears the toolbar of a form and the create button, which are fixed there.
              [PHONE]: { padding: '0 12px 96px' },
            },
            '& .RaLayout-appFrame': { minWidth: 0 },
          },
        },
      },
      RaList: {
        styleOverrides: {
          root: {
            '& .RaList-content': { overflowX: 'auto', minWidth: 0 },
            '& .RaList-main': { minWidth: 0 },
            '& .RaList-actions': { marginBottom: 8 },
          },
        },
      },
      RaMenuItemLink: {
        styleOverrides: {
          root: {
            marginInline: 12,
            paddingInline: 12,
            borderRadius: 12,
            fontSize: 14,
            '&.RaMenuItemLink-active': {
              background: colors.primaryTint,
              color: colors.primary,
              fontWeight: 600,
              '& svg': { color: colors.primary },
            },
          },
        },
      },
      RaToolbar: {
        styleOverrides: {
          root: {
            background: colors.surface,
            borderTop: `1px solid ${colors.border}`,
          },
        },
      },
    },
  },
  frFR,
);
