/** A member's sites, with one of them added or taken away. */
export function withSite(siteIds: string[], siteId: string, isAssigned: boolean): string[] {
  const others = siteIds.filter((id) => id !== siteId);
  return isAssigned ? [...others, siteId] : others;
}
