import { lazy, type LazyExoticComponent } from 'react';
import type * as FormScreens from './form-screens';

type Screens = typeof FormScreens;

export const loadFormScreens = (): Promise<Screens> => import('./form-screens');

function onDemand<Name extends keyof Screens>(name: Name): LazyExoticComponent<Screens[Name]> {
  return lazy(async () => ({ default: (await loadFormScreens())[name] }));
}

export const SignInScreen = onDemand('SignInScreen');
export const NewSiteScreen = onDemand('NewSiteScreen');
export const SiteScreen = onDemand('SiteScreen');
export const BubbleScreen = onDemand('BubbleScreen');
export const AgentScreen = onDemand('AgentScreen');
export const TeamScreen = onDemand('TeamScreen');
export const InviteScreen = onDemand('InviteScreen');
export const PlanScreen = onDemand('PlanScreen');
export const StatsScreen = onDemand('StatsScreen');
export const DeveloperScreen = onDemand('DeveloperScreen');
export const SettingsScreen = onDemand('SettingsScreen');
