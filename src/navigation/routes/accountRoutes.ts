import { AccountScreen } from '../../screens/account/AccountScreen';
import { ChangeNameScreen } from '../../screens/account/ChangeNameScreen';
import { ChangePasswordScreen } from '../../screens/account/ChangePasswordScreen';
import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import { SignInScreen } from '../../screens/account/SignInScreen';
import type { RouteDefinition } from '../types';

export const accountRoutes: RouteDefinition[] = [
  {
    name: 'SignIn',
    getComponent: () => SignInScreen,
    presentation: 'fromBottom',
    link: { path: 'sign-in', tab: 'MoreTab' },
  },
  {
    name: 'Account',
    getComponent: () => AccountScreen,
    link: { path: 'account', tab: 'MoreTab' },
  },
  {
    name: 'ChangeName',
    getComponent: () => ChangeNameScreen,
    presentation: 'fullScreen',
  },
  {
    name: 'ChangePassword',
    getComponent: () => ChangePasswordScreen,
    presentation: 'fullScreen',
  },
  {
    name: 'DeleteAccount',
    getComponent: () => DeleteAccountScreen,
    presentation: 'fullScreen',
  },
];
