import { screen, userEvent } from '@testing-library/react-native';
import { createMemoryStorage } from '../../../dev/memory/createMemoryStorage';
import { createIllustratedGuide } from '../../../dev/testing/factories/guide';
import { createPartner } from '../../../dev/testing/factories/partners';
import { pressButton, pressControl } from '../../../dev/testing/formActions';
import { renderApp } from '../../../dev/testing/renderApp';
import { CONTENT_IDS } from '../../domain/content/contentIds.generated';
import { t } from '../../i18n';

function createStep(countryCode, title, overrides = {}) {
  const id = `${countryCode} ${title}`;
  const body = `Texte ${id}`;
  return {
    id,
    countryCode,
    title,
    body,
    phone: null,
    otherPhones: [],
    ...overrides,
  };
}

function createCountry(code, name) {
  return {
    code,
    name,
    nameAr: null,
    summary: 'Sans visa',
    passports: 'Passeport français',
    notes: null,
    documents: [{ key: 'Passeport', title: 'Passeport', note: null }],
    links: [],
    updatedAt: '2027-01-10T12:00:00Z',
  };
}

const BRUSSELS = {
  placeName: 'Bruxelles',
  countryCode: 'BE',
  timeZone: 'Europe/Brussels',
  latitude: 50.85,
  longitude: 4.35,
  isApproximate: false,
};

const handlers = {
  'GET /procedures': {
    items: [
      createStep('FR', 'Secours', {
        otherPhones: [{ label: 'Sourds', number: '114', isSmsOnly: true }],
      }),
      createStep('FR', 'Certificat'),
      createStep('BE', 'Secours'),
    ],
  },
  'GET /travel': {
    items: [createCountry('EG', 'Égypte'), createCountry('MA', 'Maroc')],
  },
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('death procedures', () => {
  it('preselects the country of the prayer location', async () => {
    await renderApp({
      screen: 'DeathProcedures',
      handlers,
      arrange: ({ services }) =>
        services.prayerSettingsStore.setState({ place: BRUSSELS }),
    });

    expect(await screen.findByText('Texte BE Secours')).toBeOnTheScreen();
  });

  it('opens the next step when one is done', async () => {
    await renderApp({ screen: 'DeathProcedures', handlers });

    await screen.findByText('Texte FR Secours');

    await userEvent.press(screen.getByText('C’est fait'));

    expect(screen.getByText('Texte FR Certificat')).toBeOnTheScreen();
  });

  it('opens a text message for an SMS number', async () => {
    const { device } = await renderApp({ screen: 'DeathProcedures', handlers });

    await screen.findByText('Texte FR Secours');

    await userEvent.press(screen.getByText('Écrire au 114 par SMS'));

    expect(device.getState().openedUrls).toEqual(['sms:114']);
  });

  it('offers 112 even if the steps were never loaded', async () => {
    const { device } = await renderApp({ screen: 'DeathProcedures' });

    await userEvent.press(await screen.findByText('Appeler le 112'));

    expect(device.getState().openedUrls).toEqual(['tel:112']);
  });

  it('shows the shipped steps on a first launch offline', async () => {
    await renderApp({
      screen: 'DeathProcedures',
      deviceState: { isOnline: false },
    });

    expect(await screen.findByText('La toilette rituelle')).toBeOnTheScreen();
  });

  it('opens the guide of the funeral prayer', async () => {
    const id = CONTENT_IDS.guideItem['funeral-prayer'];
    const guide = { ...createIllustratedGuide(), id };
    await renderApp({
      screen: 'DeathProcedures',
      handlers: { 'GET /guide': { items: [guide] } },
    });
    await pressButton(/^La prière funéraire/);

    await pressButton('Voir la prière pas à pas');

    expect(await screen.findByText(guide.body)).toBeOnTheScreen();
  });

  it('remembers the chosen country after a restart', async () => {
    const options = { screen: 'DeathProcedures', handlers };
    const { adapters } = await renderApp(options);
    await pressControl('tab', 'Belgique');
    screen.unmount();

    await renderApp({ ...options, adapters: { storage: adapters.storage } });

    expect(await screen.findByText('Texte BE Secours')).toBeOnTheScreen();
  });

  it('opens the funeral partner of the chosen country', async () => {
    const items = ['FR', 'BE'].map((countryCode) =>
      createPartner({
        id: countryCode,
        kind: 'funeral',
        countryCode,
        description: `Pompes funèbres ${countryCode}`,
      }),
    );
    await renderApp({
      screen: 'DeathProcedures',
      handlers: { ...handlers, 'GET /partners': { items } },
    });
    await pressControl('tab', 'Belgique');

    await pressButton(t('partners.contactFuneralPartner'));

    expect(await screen.findByText('Pompes funèbres BE')).toBeOnTheScreen();
  });

  it('unchecks every step after a confirmed reset', async () => {
    await renderApp({ screen: 'DeathProcedures', handlers });
    await screen.findByText('Texte FR Secours');
    await userEvent.press(screen.getByText('C’est fait'));

    await userEvent.press(screen.getByLabelText('Tout décocher'));
    await userEvent.press(await screen.findByText('Décocher'));

    expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
  });
});

describe('travel', () => {
  it('finds a country without its accent', async () => {
    await renderApp({ screen: 'Travel', handlers });
    await screen.findByText('Maroc');

    await userEvent.paste(screen.getByRole('searchbox'), 'egy');

    expect(screen.getByText('Égypte')).toBeOnTheScreen();
    expect(screen.queryByText('Maroc')).toBeNull();
  });

  it('keeps the check of version 1.0 on a document renamed since', async () => {
    const state = { checkedKeys: { 'travel:MA': ['Passeport'] } };
    const country = {
      ...createCountry('MA', 'Maroc'),
      documents: [{ key: 'Passeport', title: 'Passeport valide', note: null }],
    };

    await renderApp({
      screen: 'TravelCountry',
      params: { code: 'MA' },
      handlers: { 'GET /travel': { items: [country] } },
      adapters: {
        storage: createMemoryStorage({
          'store:checklists': JSON.stringify({ version: 1, state }),
        }),
      },
    });

    expect(await screen.findByRole('checkbox')).toBeChecked();
  });

  it('has no heading for official sources without a link', async () => {
    await renderApp({
      screen: 'TravelCountry',
      params: { code: 'MA' },
      handlers,
    });
    await screen.findByText('Passeport');

    expect(screen.queryByText('Sources officielles')).toBeNull();
  });

  it('keeps a checked document after a restart', async () => {
    const options = {
      screen: 'TravelCountry',
      params: { code: 'MA' },
      handlers,
    };
    const { adapters } = await renderApp(options);
    await userEvent.press(await screen.findByRole('checkbox'));
    screen.unmount();

    await renderApp({ ...options, adapters: { storage: adapters.storage } });

    expect(await screen.findByRole('checkbox')).toBeChecked();
  });
});
