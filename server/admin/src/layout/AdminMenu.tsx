import { ListSubheader } from '@mui/material';
import type { ReactElement } from 'react';
import { Menu, usePermissions } from 'react-admin';
import { resources } from '../resources';
import { MENU_SECTIONS } from '../resources/resource';

const headerStyle = {
  px: 3,
  pt: 2,
  pb: 0.5,
  background: 'none',
  color: 'warning.main',
  fontSize: 12,
  lineHeight: '17px',
};

export function AdminMenu(): ReactElement {
  const { permissions: role } = usePermissions();
  return (
    <Menu>
      {Object.entries(MENU_SECTIONS).flatMap(([section, title]) => {
        const items = resources
          .filter(
            (item) => item.section === section && item.roles.includes(role),
          )
          .map(({ name }) => <Menu.ResourceItem key={name} name={name} />);
        if (items.length === 0) return [];
        return [
          <ListSubheader
            key={title}
            role="presentation"
            disableSticky
            sx={headerStyle}
          >
            {title}
          </ListSubheader>,
          ...items,
        ];
      })}
    </Menu>
  );
}
