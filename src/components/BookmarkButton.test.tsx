import { render, screen, userEvent } from '@testing-library/react-native';
import { launchServices } from '../../dev/testing/launchServices';
import { ServicesContext } from '../hooks/useServices';
import { BookmarkButton } from './BookmarkButton';

it('toggles the bookmark of its own target only', async () => {
  const { services } = await launchServices();
  render(
    <ServicesContext value={services}>
      <BookmarkButton targetType="verse" targetId="1:1" title="Verset 1" />
      <BookmarkButton targetType="verse" targetId="1:2" title="Verset 2" />
    </ServicesContext>,
  );

  await userEvent.press(screen.getByRole('button', { name: /Verset 1/ }));

  expect(screen.getByLabelText(/^Retirer.*Verset 1/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Ajouter.*Verset 2/)).toBeOnTheScreen();
});
