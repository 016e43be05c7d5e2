import { useStore } from 'zustand';
import {
  getSessionStatus,
  type SessionStatus,
  type SessionUser,
} from '../store/sessionStore';
import { useServices } from './useServices';

/** `user` is null only for a visitor: an expired session keeps its user and its offline data. */
export function useSession(): {
  status: SessionStatus;
  user: SessionUser | null;
} {
  const { store } = useServices().session;
  const status = useStore(store, getSessionStatus);
  const user = useStore(store, (state) => state.user);
  return { status, user };
}
