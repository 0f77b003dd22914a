export const siteRoom = (siteId: string): string => `site:${siteId}`;
export const userRoom = (userId: string): string => `user:${userId}`;
export const sessionRoom = (sessionId: string): string => `session:${sessionId}`;
export const visitorRoom = (visitorId: string): string => `visitor:${visitorId}`;

export const isSiteRoom = (room: string): boolean => room.startsWith(siteRoom(''));
