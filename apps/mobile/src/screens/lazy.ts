import { lazy } from 'react';
import type * as FormScreens from './form-screens';

export const loadFormScreens = (): Promise<typeof FormScreens> => import('./form-screens');

export const SignInScreen = lazy(async () => ({ default: (await loadFormScreens()).SignInScreen }));
export const NewSiteScreen = lazy(async () => ({
  default: (await loadFormScreens()).NewSiteScreen,
}));
export const SiteScreen = lazy(async () => ({ default: (await loadFormScreens()).SiteScreen }));
