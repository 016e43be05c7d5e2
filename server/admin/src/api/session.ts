import type { components } from './schema.generated';

type Session = components['schemas']['Session'];

const STORAGE_KEY = 'oulfa.staffSession';

export function readSession(): Session | null {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null');
}

export function saveSession(session: Session): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(session));
}

export function clearSession(): void {
  localStorage.removeItem(STORAGE_KEY);
}
