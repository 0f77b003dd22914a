// These bring the form and validation libraries, which the website fetches after the Inbox.
export { SignInScreen } from './sign-in/SignInScreen';
export { NewSiteScreen } from './sites/NewSiteScreen';
export { SiteScreen } from './sites/SiteScreen';
export { BubbleScreen } from './sites/BubbleScreen';
export { AgentScreen } from './agent/AgentScreen';
export { TeamScreen } from './team/TeamScreen';
export { InviteScreen } from './team/InviteScreen';
export { PlanScreen } from './plan/PlanScreen';
export { StatsScreen } from './stats/StatsScreen';
export { DeveloperScreen } from './developer/DeveloperScreen';
export { SettingsScreen } from './settings/SettingsScreen';
