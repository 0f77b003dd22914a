// These bring the form and validation libraries, which the website fetches after the Inbox.
export { SignInScreen } from './sign-in/SignInScreen';
export { NewSiteScreen } from './sites/NewSiteScreen';
export { SiteScreen } from './sites/SiteScreen';
