import DashboardIcon from '@mui/icons-material/SpaceDashboardOutlined';
import { Chip, ListSubheader, Stack } from '@mui/material';
import { createElement, Fragment, type ReactElement } from 'react';
import { Menu, usePermissions } from 'react-admin';
import { useWaitingWork } from '../dashboard/useWaitingWork';
import { resources } from '../resources';
import { MENU_SECTIONS, type AdminResource } from '../resources/resource';
import { colors } from '../theme';

const headerStyle = {
  px: 3,
  pt: 2,
  pb: 0.5,
  background: 'none',
  color: 'warning.main',
  fontSize: 12,
  lineHeight: '17px',
};

const badgeStyle = {
  bgcolor: colors.goldTint,
  color: colors.goldText,
  fontWeight: 600,
  minWidth: 24,
  cursor: 'inherit',
};

function ResourceItem({
  resource: { name, label, icon },
  waitingCount = 0,
}: {
  resource: AdminResource;
  waitingCount?: number;
}): ReactElement {
  return (
    <Menu.Item
      to={`/${name}`}
      state={{ _scrollToTop: true }}
      leftIcon={icon && createElement(icon)}
      aria-description={
        waitingCount > 0 ? `${waitingCount} en attente` : undefined
      }
      sx={{ '& > .MuiTypography-root': { flex: 1 } }}
    >
      <Stack
        component="span"
        direction="row"
        sx={{ alignItems: 'center', justifyContent: 'space-between' }}
      >
        {label}
        {waitingCount > 0 && (
          <Chip
            aria-hidden
            component="span"
            size="small"
            label={waitingCount}
            sx={badgeStyle}
          />
        )}
      </Stack>
    </Menu.Item>
  );
}

export function AdminMenu(): ReactElement {
  const { permissions: role } = usePermissions();
  const work = useWaitingWork().data;
  const waitingCounts: Partial<Record<AdminResource['name'], number>> = {
    questions: work?.questions.waitingCount,
    'partner-requests': work?.requests.waitingCount,
  };
  return (
    <Menu>
      {role === 'editor' && <Menu.DashboardItem leftIcon={<DashboardIcon />} />}
      {Object.entries(MENU_SECTIONS).map(([section, title]) => {
        const items = resources.filter(
          (item) => item.section === section && item.roles.includes(role),
        );
        return (
          <Fragment key={section}>
            {title && items.length > 0 && (
              <ListSubheader role="presentation" disableSticky sx={headerStyle}>
                {title}
              </ListSubheader>
            )}
            {items.map((item) => (
              <ResourceItem
                key={item.name}
                resource={item}
                waitingCount={waitingCounts[item.name]}
              />
            ))}
          </Fragment>
        );
      })}
    </Menu>
  );
}
