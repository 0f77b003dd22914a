import type { Locale } from '@live-chat/protocol';

const en = {
  title: (domain: string): string => `Connect ${domain} to Live Chat`,
  useLink: (domain: string): string => `If ${domain} is your shop, open this link to connect it:`,
  onlyIfYours:
    'Its chats and products will come to your account. Continue only if it is your shop.',
  connect: 'Connect the shop',
  signInOnly: 'Sign in without connecting',
  noRoom: 'Your plan has no room for this site. Upgrade or delete a site, then try again.',
  expired: 'This link is used or expired',
  askAgain: 'Open Live Chat in your shop’s admin to get a new one.',
};

export const CONNECTION_STRINGS: Record<Locale, typeof en> = {
  en,
  fr: {
    title: (domain) => `Connecter ${domain} à Live Chat`,
    useLink: (domain) => `Si ${domain} est votre boutique, ouvrez ce lien pour la connecter :`,
    onlyIfYours:
      'Ses conversations et ses produits arriveront dans votre compte. Continuez seulement si c’est votre boutique.',
    connect: 'Connecter la boutique',
    signInOnly: 'Se connecter sans l’ajouter',
    noRoom:
      'Votre offre n’a plus de place pour ce site. Changez d’offre ou supprimez un site, puis réessayez.',
    expired: 'Ce lien a déjà servi ou a expiré',
    askAgain: 'Ouvrez Live Chat dans l’administration de votre boutique pour en recevoir un autre.',
  },
  es: {
    title: (domain) => `Conectar ${domain} a Live Chat`,
    useLink: (domain) => `Si ${domain} es tu tienda, abre este enlace para conectarla:`,
    onlyIfYours: 'Sus chats y productos llegarán a tu cuenta. Continúa solo si es tu tienda.',
    connect: 'Conectar la tienda',
    signInOnly: 'Iniciar sesión sin conectarla',
    noRoom:
      'Tu plan no tiene espacio para este sitio. Mejora el plan o elimina un sitio y vuelve a intentarlo.',
    expired: 'Este enlace ya se usó o ha caducado',
    askAgain: 'Abre Live Chat en el panel de tu tienda para recibir otro.',
  },
  de: {
    title: (domain) => `${domain} mit Live Chat verbinden`,
    useLink: (domain) => `Wenn ${domain} Ihr Shop ist, verbinden Sie ihn über diesen Link:`,
    onlyIfYours:
      'Seine Chats und Produkte kommen in Ihr Konto. Fahren Sie nur fort, wenn es Ihr Shop ist.',
    connect: 'Shop verbinden',
    signInOnly: 'Ohne Verbinden anmelden',
    noRoom:
      'Ihr Tarif hat keinen Platz für diese Website. Wechseln Sie den Tarif oder löschen Sie eine Website und versuchen Sie es erneut.',
    expired: 'Dieser Link ist verbraucht oder abgelaufen',
    askAgain: 'Öffnen Sie Live Chat in der Verwaltung Ihres Shops, um einen neuen zu erhalten.',
  },
  it: {
    title: (domain) => `Collega ${domain} a Live Chat`,
    useLink: (domain) => `Se ${domain} è il tuo negozio, apri questo link per collegarlo:`,
    onlyIfYours:
      'Le sue chat e i suoi prodotti arriveranno nel tuo account. Continua solo se è il tuo negozio.',
    connect: 'Collega il negozio',
    signInOnly: 'Accedi senza collegarlo',
    noRoom:
      'Il tuo piano non ha posto per questo sito. Cambia piano o elimina un sito, poi riprova.',
    expired: 'Questo link è già stato usato o è scaduto',
    askAgain: 'Apri Live Chat nel pannello del tuo negozio per riceverne un altro.',
  },
  pt: {
    title: (domain) => `Conectar ${domain} ao Live Chat`,
    useLink: (domain) => `Se ${domain} é a sua loja, abra este link para conectá-la:`,
    onlyIfYours:
      'As conversas e os produtos dela virão para a sua conta. Continue só se a loja for sua.',
    connect: 'Conectar a loja',
    signInOnly: 'Entrar sem conectar',
    noRoom:
      'Seu plano não tem espaço para este site. Mude de plano ou exclua um site e tente de novo.',
    expired: 'Este link já foi usado ou expirou',
    askAgain: 'Abra o Live Chat no painel da sua loja para receber outro.',
  },
};
