import { act } from '@testing-library/react-native';
import type { WillWithStatus } from '../../src/domain/will/will';
import type { TestServices } from './createTestServices';
import { fillFields, pressButton } from './formActions';
import { signInMember } from './members';
import { renderApp, type RenderOptions } from './renderApp';
import { launchMemberDevice, saveWill, type FakeWillServer } from './wills';

export const DEBTS_LABEL = 'Vos dettes et créances';

export function renderWill(
  { handlers }: FakeWillServer,
  options?: RenderOptions,
): Promise<TestServices> {
  return renderApp({
    screen: 'Will',
    handlers,
    arrange: signInMember,
    ...options,
  });
}

/** Returns the rendered device, and another one that holds the same code. */
export async function renderSavedWill(
  server: FakeWillServer,
  overrides?: Partial<WillWithStatus>,
): Promise<{ device: TestServices; other: TestServices }> {
  const other = await launchMemberDevice(server);
  await saveWill(other, overrides);
  const { secureStorage } = other.adapters;
  return {
    other,
    device: await renderWill(server, { adapters: { secureStorage } }),
  };
}

export async function typeDebts(text: string): Promise<void> {
  await pressButton(/^Dettes/);
  await fillFields({ [DEBTS_LABEL]: text });
}

/** Past the autosave's delay and a sheet's animation. */
export async function advanceTimers(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(1000));
}
