import type { Locale } from '@live-chat/protocol';
import { locale } from '../shared/locale';

const STRINGS: Record<Locale, { open: string; unavailable: string }> = {
  en: { open: 'Open chat', unavailable: 'Chat did not load. Try again.' },
  fr: { open: 'Ouvrir le chat', unavailable: 'Chat indisponible. Réessayez.' },
  es: { open: 'Abrir chat', unavailable: 'El chat no se cargó. Reinténtalo.' },
  de: { open: 'Chat öffnen', unavailable: 'Chat nicht geladen. Bitte erneut versuchen.' },
  it: { open: 'Apri la chat', unavailable: 'Chat non caricata. Riprova.' },
  pt: { open: 'Abrir chat', unavailable: 'O chat não carregou. Tente de novo.' },
};

export const t = STRINGS[locale];
