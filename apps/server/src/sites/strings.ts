import type { Locale } from '@live-chat/protocol';

const en = {
  heading: 'A sample shop with your bubble',
  invitation:
    'Open the chat in the corner and write as a visitor would. Your message arrives in your Inbox.',
  mug: 'Stoneware mug',
  vase: 'Tall vase',
  bowl: 'Breakfast bowl',
  planter: 'Clay planter',
  expired: 'This link has expired',
  getNewLink: 'Open your site in the app and try your bubble again.',
};

export const SAMPLE_SHOP_STRINGS: Record<Locale, typeof en> = {
  en,
  fr: {
    heading: 'Une boutique d’exemple avec votre bulle',
    invitation:
      'Ouvrez le chat dans le coin et écrivez comme un visiteur. Votre message arrive dans votre boîte de réception.',
    mug: 'Tasse en grès',
    vase: 'Grand vase',
    bowl: 'Bol à déjeuner',
    planter: 'Pot en terre cuite',
    expired: 'Ce lien a expiré',
    getNewLink: 'Ouvrez votre site dans l’application et essayez à nouveau votre bulle.',
  },
  es: {
    heading: 'Una tienda de ejemplo con tu burbuja',
    invitation:
      'Abre el chat de la esquina y escribe como lo haría un visitante. Tu mensaje llegará a tu bandeja de entrada.',
    mug: 'Taza de gres',
    vase: 'Jarrón alto',
    bowl: 'Cuenco de desayuno',
    planter: 'Maceta de barro',
    expired: 'Este enlace ha caducado',
    getNewLink: 'Abre tu sitio en la aplicación y vuelve a probar tu burbuja.',
  },
  de: {
    heading: 'Ein Beispielshop mit Ihrer Chat-Blase',
    invitation:
      'Öffnen Sie den Chat in der Ecke und schreiben Sie wie ein Besucher. Ihre Nachricht landet in Ihrem Posteingang.',
    mug: 'Steingutbecher',
    vase: 'Hohe Vase',
    bowl: 'Müslischale',
    planter: 'Tontopf',
    expired: 'Dieser Link ist abgelaufen',
    getNewLink: 'Öffnen Sie Ihre Website in der App und testen Sie die Chat-Blase erneut.',
  },
  it: {
    heading: 'Un negozio di esempio con la tua bolla',
    invitation:
      'Apri la chat nell’angolo e scrivi come farebbe un visitatore. Il messaggio arriva nella tua posta in arrivo.',
    mug: 'Tazza in gres',
    vase: 'Vaso alto',
    bowl: 'Ciotola da colazione',
    planter: 'Vaso di terracotta',
    expired: 'Questo link è scaduto',
    getNewLink: 'Apri il tuo sito nell’app e prova di nuovo la bolla.',
  },
  pt: {
    heading: 'Uma loja de exemplo com o seu balão',
    invitation:
      'Abra o chat no canto e escreva como um visitante. A mensagem chega à sua caixa de entrada.',
    mug: 'Caneca de cerâmica',
    vase: 'Jarro alto',
    bowl: 'Tigela pequena',
    planter: 'Vaso de barro',
    expired: 'Este link expirou',
    getNewLink: 'Abra o seu site no app e teste o balão de novo.',
  },
};
