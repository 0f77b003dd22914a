import { MINUTE_MS } from '../time';

const perMinute = (max: number): { max: number; timeWindow: number } => ({
  max,
  timeWindow: MINUTE_MS,
});

/** Calls to one route from one network address. docs/operating.md lists them. */
export const RATE_LIMITS = {
  signInMail: perMinute(20),
  signInAttempt: perMinute(30),
  session: perMinute(120),
  upload: perMinute(60),
  bubbleConfig: perMinute(600),
  visitorSession: perMinute(120),
  visitorDetails: perMinute(600),
  visitorApi: perMinute(1200),
  emailedLink: perMinute(60),
  invite: perMinute(30),
  source: perMinute(30),
  tracking: perMinute(600),
  inboundChannel: perMinute(120),
  channelTest: perMinute(20),
  mcp: perMinute(600),
  platformInstall: perMinute(60),
  platformWebhook: perMinute(6000),
  /** These two count each kind of socket event from one person, whatever their address. */
  visitorEvents: perMinute(300),
  memberEvents: perMinute(3000),
};
