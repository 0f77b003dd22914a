import type { Conversation, Me, Message, Site } from '@live-chat/protocol';

const CREATED_AT = '2027-01-01T12:00:00.000Z';

export const page = (items) => ({ items, nextCursor: null });

export function aMe(email = 'maya@example.com'): Me {
  const [name] = email.split('@');
  return {
    user: {
      id: `user-${name}`,
      email,
      displayName: name,
      locale: 'en',
      chosenLocale: null,
      theme: 'system',
    },
    account: {
      id: `account-${name}`,
      ownerUserId: `user-${name}`,
      plan: 'free',
      planSource: 'none',
      planPeriodEnd: null,
      agentRepliesUsed: 0,
      usageMonth: '2027-01',
    },
  };
}

export const ME = aMe();

export function aSite(fields: Partial<Site> = {}): Site {
  return {
    id: 'site-1',
    accountId: ME.account.id,
    name: 'Linen & Co',
    domains: ['linen.example'],
    publicKey: 'key',
    trackingSnippet: '<script async src="https://chat.example/track.js" data-site="key"></script>',
    agentStanding: 'agent_not_in_plan',
    snippet: '<script async src="https://chat.example/bubble.js" data-site="key"></script>',
    bubbleStyle: 'soft',
    color: '#EFA04E',
    welcomeMessage: '',
    agentEnabled: false,
    agentInstructions: '',
    role: 'owner',
    readOnly: false,
    installedAt: null,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function aMessage(seq: number, fields: Partial<Message> = {}): Message {
  return {
    id: `message-${seq}`,
    conversationId: 'conversation-1',
    seq,
    revision: seq,
    clientId: `client-${seq}`,
    sender: 'visitor',
    memberId: null,
    memberName: null,
    text: `line ${seq}`,
    sourceLang: 'en',
    translations: {},
    textTranslated: null,
    attachments: [],
    cards: null,
    stateChange: null,
    emailedAt: null,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function aConversation(fields: Partial<Conversation> = {}): Conversation {
  return {
    id: 'conversation-1',
    siteId: 'site-1',
    visitorId: 'visitor-1',
    visitor: {
      id: 'visitor-1',
      name: 'Lucía M.',
      email: null,
      language: 'en',
      currentPageUrl: 'https://linen.example/shirts',
      lastSeenAt: CREATED_AT,
      online: true,
    },
    version: 1,
    revision: 1,
    lastSeq: 1,
    state: 'human',
    handoverReason: null,
    waitingSince: null,
    assignee: null,
    lastMessage: {
      seq: 1,
      sender: 'visitor',
      memberId: null,
      memberName: null,
      text: 'line 1',
      attachment: null,
    },
    lastMessageAt: CREATED_AT,
    unreadForTeam: 0,
    seenByTeamSeq: 1,
    seenByVisitorSeq: 0,
    seenByVisitorAt: null,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export const SERVER = 'https://chat.example';
export const TOKENS = { sessionToken: 'session', refreshToken: 'refresh' };
export const SESSION = { server: SERVER, me: ME, tokens: TOKENS };
