import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fillFields,
  pressButton,
  pressControl,
} from '../../../dev/testing/formActions';
import { renderReader } from '../../../dev/testing/renderReader';
import { savePageRead } from '../../store/memberRecords/readingPlanRecords';

async function openForm() {
  const app = await renderReader({ screen: 'Quran' });
  await pressButton('Créer mon programme');
  return app;
}

async function createMonthPlan(nextPage = '1') {
  const app = await openForm();
  await pressControl('radio', /En 30 jours/);
  await fillFields({ 'Prochaine page à lire': nextPage });
  await pressButton('Commencer');
  return app;
}

async function setNextPage(nextPage) {
  await pressButton('Modifier le programme');
  await fillFields({ 'Prochaine page à lire': nextPage });
  await pressButton('Enregistrer');
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T10:00') }));
afterEach(() => jest.useRealTimers());

it('is for Ramadan by default when the month is near', async () => {
  await openForm();

  await pressButton('Commencer');

  expect(screen.getByText('Dès le 8 février')).toBeOnTheScreen();
});

it('shows the portion of the day', async () => {
  await createMonthPlan();

  expect(screen.getByText(/pages 1 à 21/)).toBeOnTheScreen();
});

it('ends on a typed date', async () => {
  await openForm();
  await pressControl('radio', /À une date choisie/);

  await fillFields({ 'Date de fin': '20/1/2027' });
  await pressButton('Commencer');

  expect(screen.getByText(/en 10 jours · jour 1/)).toBeOnTheScreen();
});

it.each(['', '10/01/2027', '31/02/2027', '11/01/2030'])(
  'refuses the end date "%s"',
  async (text) => {
    await openForm();
    await pressControl('radio', /À une date choisie/);

    await fillFields({ 'Date de fin': text });
    await pressButton('Commencer');

    expect(screen.getByText(/dans les deux ans à venir/)).toBeOnTheScreen();
  },
);

it('turns one page on a double tap', async () => {
  await createMonthPlan();
  await pressButton('Commencer page 1');
  const tap = { nativeEvent: { pageX: 40, pageY: 780, timestamp: 1000 } };

  fireEvent.press(screen.getByLabelText('Page suivante'), tap);
  fireEvent.press(screen.getByLabelText('Page suivante'), tap);

  expect(await screen.findByText('Page 2 · Encore 20 pages')).toBeOnTheScreen();
});

it('counts a page once, when it is turned', async () => {
  await createMonthPlan();
  await pressButton('Commencer page 1');

  await pressButton('Page suivante');
  await pressButton('Page précédente');
  await pressButton('Page suivante');

  expect(screen.getByText('Page 2 · Encore 20 pages')).toBeOnTheScreen();
});

it('leaves the saved positions alone', async () => {
  const { services } = await createMonthPlan();
  await pressButton('Commencer page 1');

  await pressButton('Page suivante');
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(services.quranReaderStore.getState().positions).toEqual([]);
});

it('counts pages that were read in print towards the day', async () => {
  await createMonthPlan();

  await setNextPage('22');

  expect(screen.getByText('Lecture du jour faite')).toBeOnTheScreen();
});

it('goes back to an earlier page', async () => {
  await createMonthPlan();
  await setNextPage('22');

  await setNextPage('5');

  expect(
    screen.getByRole('button', { name: 'Continuer page 5' }),
  ).toBeOnTheScreen();
});

it('keeps the pages that another device reads while the form is open', async () => {
  const { services } = await createMonthPlan();
  await pressButton('Modifier le programme');

  await act(async () => savePageRead(services.memberRecords, 9, '2027-01-11'));
  await pressButton('Enregistrer');

  expect(
    screen.getByRole('button', { name: 'Continuer page 10' }),
  ).toBeOnTheScreen();
});

it('finishes on the last page', async () => {
  await createMonthPlan('604');
  await pressButton('Continuer page 604');

  await pressButton('J’ai terminé le Coran');

  expect(screen.getByText('Coran terminé')).toBeOnTheScreen();
});

it('stops after a confirmation', async () => {
  await createMonthPlan();
  await pressButton('Modifier le programme');

  await pressButton('Arrêter le programme');
  await pressButton('Arrêter');

  expect(screen.getByText('Lire tout le Coran')).toBeOnTheScreen();
});

it('explains the link of a reminder whose plan was stopped', async () => {
  await renderReader({ screen: 'PlanReader' });

  expect(await screen.findByText('Aucun programme')).toBeOnTheScreen();
});
