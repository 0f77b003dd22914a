import { defineStrings } from '../define-strings';

export const shellStrings = defineStrings({
  en: {
    inbox: 'Inbox',
    sites: 'Sites',
    pickConversation: 'Choose a conversation',
    pickSite: 'Your site’s snippet and domains show here',
    plans: {
      free: 'Free',
      creator: 'Creator',
      studio: 'Studio',
    },
    signOut: 'Sign out',
    signOutDetail: 'Saved conversations and drafts will be erased from this device.',
    unsent: {
      one: '%{count} reply has not been sent and will be lost.',
      other: '%{count} replies have not been sent and will be lost.',
    },
    crashed: 'This screen could not be shown',
    crashedDetail: 'Your unsent replies and drafts are safe.',
  },
  fr: {
    inbox: 'Messages',
    sites: 'Sites',
    pickConversation: 'Choisissez une conversation',
    pickSite: 'Le code et les domaines de votre site s’affichent ici',
    plans: {
      free: 'Gratuit',
      creator: 'Creator',
      studio: 'Studio',
    },
    signOut: 'Se déconnecter',
    signOutDetail:
      'Les conversations enregistrées et les brouillons seront effacés de cet appareil.',
    unsent: {
      one: '%{count} réponse n’a pas été envoyée et sera perdue.',
      other: '%{count} réponses n’ont pas été envoyées et seront perdues.',
    },
    crashed: 'Impossible d’afficher cet écran',
    crashedDetail: 'Vos réponses en attente et vos brouillons sont conservés.',
  },
  es: {
    inbox: 'Bandeja',
    sites: 'Sitios',
    pickConversation: 'Elige una conversación',
    pickSite: 'Aquí verás el código y los dominios de tu sitio',
    plans: {
      free: 'Gratis',
      creator: 'Creator',
      studio: 'Studio',
    },
    signOut: 'Cerrar sesión',
    signOutDetail: 'Las conversaciones guardadas y los borradores se borrarán de este dispositivo.',
    unsent: {
      one: '%{count} respuesta no se ha enviado y se perderá.',
      other: '%{count} respuestas no se han enviado y se perderán.',
    },
    crashed: 'No se pudo mostrar esta pantalla',
    crashedDetail: 'Tus respuestas pendientes y borradores están a salvo.',
  },
  de: {
    inbox: 'Posteingang',
    sites: 'Websites',
    pickConversation: 'Wähle eine Unterhaltung',
    pickSite: 'Hier erscheinen Code und Domains deiner Website',
    plans: {
      free: 'Kostenlos',
      creator: 'Creator',
      studio: 'Studio',
    },
    signOut: 'Abmelden',
    signOutDetail: 'Gespeicherte Unterhaltungen und Entwürfe werden von diesem Gerät gelöscht.',
    unsent: {
      one: '%{count} Antwort wurde nicht gesendet und geht verloren.',
      other: '%{count} Antworten wurden nicht gesendet und gehen verloren.',
    },
    crashed: 'Diese Ansicht konnte nicht angezeigt werden',
    crashedDetail: 'Ungesendete Antworten und Entwürfe sind sicher.',
  },
  it: {
    inbox: 'Messaggi',
    sites: 'Siti',
    pickConversation: 'Scegli una conversazione',
    pickSite: 'Qui trovi il codice e i domini del tuo sito',
    plans: {
      free: 'Gratuito',
      creator: 'Creator',
      studio: 'Studio',
    },
    signOut: 'Esci',
    signOutDetail: 'Le conversazioni salvate e le bozze saranno cancellate da questo dispositivo.',
    unsent: {
      one: '%{count} risposta non è stata inviata e andrà persa.',
      other: '%{count} risposte non sono state inviate e andranno perse.',
    },
    crashed: 'Impossibile mostrare questa schermata',
    crashedDetail: 'Le risposte in attesa e le bozze sono al sicuro.',
  },
  pt: {
    inbox: 'Mensagens',
    sites: 'Sites',
    pickConversation: 'Escolha uma conversa',
    pickSite: 'O código e os domínios do seu site aparecem aqui',
    plans: {
      free: 'Grátis',
      creator: 'Creator',
      studio: 'Studio',
    },
    signOut: 'Terminar sessão',
    signOutDetail: 'As conversas guardadas e os rascunhos serão apagados deste dispositivo.',
    unsent: {
      one: '%{count} resposta não foi enviada e será perdida.',
      other: '%{count} respostas não foram enviadas e serão perdidas.',
    },
    crashed: 'Não foi possível mostrar este ecrã',
    crashedDetail: 'As respostas por enviar e os rascunhos estão guardados.',
  },
});
