import type { NewSite, SignedLink, Site, SiteChanges } from '@live-chat/protocol';
import { http, sessionKeeper } from './http';

export async function createSite(site: NewSite): Promise<Site> {
  return (await http.post<Site>('/sites', site)).data;
}

export async function changeSite(siteId: string, changes: SiteChanges): Promise<Site> {
  return (await http.patch<Site>(`/sites/${siteId}`, changes)).data;
}

export async function createTrialLink(siteId: string): Promise<SignedLink> {
  return (await http.post<SignedLink>(`/sites/${siteId}/trial-link`, {})).data;
}

export async function deleteSite(siteId: string): Promise<void> {
  await http.delete(`/sites/${siteId}`);
}

export function prestashopModuleUrl(): string {
  return `${sessionKeeper.current().server}/downloads/prestashop.zip`;
}
