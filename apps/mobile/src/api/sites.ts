import type { NewSite, SignedLink, Site, SiteChanges } from '@live-chat/protocol';
import { http } from './http';

export async function createSite(site: NewSite): Promise<Site> {
  return (await http.post<Site>('/sites', site)).data;
}

export async function changeSite(siteId: string, changes: SiteChanges): Promise<Site> {
  return (await http.patch<Site>(`/sites/${siteId}`, changes)).data;
}

export async function createTrialLink(siteId: string): Promise<SignedLink> {
  return (await http.post<SignedLink>(`/sites/${siteId}/trial-link`, {})).data;
}
