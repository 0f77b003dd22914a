import type { Locale } from '@live-chat/protocol';

/** Alternatives of a regular expression, in lower case, without accents or punctuation. */
export interface PersonPhrases {
  /** Can only mean a person who answers: enough after `want`, or alone. */
  human: string;
  /** Means one only after `talkTo`: "someone" also picks up parcels. */
  someone: string;
  /** Articles and adjectives that may stand before either. */
  filler: string;
  want: string;
  talkTo: string;
  /** What may follow a `human` that is wanted. Any other word makes it "a human hair wig". */
  tail: string;
  /** Politeness around a request of one word. */
  please: string;
  /** Turns the request that follows it down. */
  negation: string;
  /** Requests of any other shape. */
  idioms: string;
}

export const PERSON_PHRASES: Record<Locale, PersonPhrases> = {
  en: {
    human:
      'humans?(?: being| agent| support| help| assistance)?|(?:real|live|actual) (?:person|people|agent|support)|person|operator|representative|agent|customer (?:service|support|care)',
    someone:
      'some(?:one|body)|any(?:one|body)|people|owner|manager|staff|team|support|rep|employee|supervisor|advis[eo]r|seller',
    filler: 'an?|the|your|some|real|live|actual|shop|store|sales|member of',
    want: 'want|need|prefer|[iw]e? (?:would|d) like|(?:get|give|find|send)(?: me)?|(?:can|could|may) i have|is there',
    talkTo:
      '(?:talk|speak|chat)(?:ing)?(?: directly)? (?:to|with)|(?:connect|transfer|pass|put|switch|hand)(?: me)(?: through| over| in touch)? (?:to|with)|contact|reach',
    tail: 'to|who|now|here|there|right|instead|not|asap|i|about|available|on|and',
    please: 'please|pls|plz|thanks|hi|hello|now|just|no|yes',
    negation: 'don ?t|do not|no need to|never|won ?t|rather not|without',
    idioms:
      '(?:can|could) (?:an? )?(?:human|real person) (?:please )?(?:help|answer|reply|take over)|(?:don ?t|do not) want (?:to (?:talk|speak|chat) (?:to|with) )?an? (?:bot|robot|machine|ai)',
  },
  fr: {
    human:
      '(?:etre |agent |conseiller )?humain|vraie personne|personne (?:reelle|physique|humaine)|conseill(?:er|ere)|operat(?:eur|rice)|service clients?',
    someone: 'quelqu ?un|personne|responsable|gerante?|vendeu(?:r|se)|agent|equipe|proprietaire',
    filler: 'une?|le|la|l|votre|vraie?',
    want: 'veux|voudrais|souhaite(?:rais)?|aimerais|prefere|besoin d|(?:passez|passe|donnez) moi|me passer|avoir|y a t il',
    talkTo:
      '(?:parler|discuter|echanger)(?: directement)? (?:a|au|avec)|en (?:relation|contact) avec|joindre|contacter|(?:passez|passe) moi|me passer',
    tail: 'pour|qui|maintenant|tout|pas|ici|disponible|et',
    please: 's il (?:vous|te) plait|svp|stp|merci|bonjour|non|oui',
    negation: 'pas|inutile|sans|jamais',
    idioms: '(?:veux|souhaite) pas (?:parler (?:a|avec) un|d un|de) (?:robot|bot)',
  },
  es: {
    human:
      '(?:ser |agente )?humano|persona (?:real|de verdad|humana)|persona|operadora?|asesora?|agente|representante|atencion al cliente',
    someone: 'alguien|encargad[oa]|duen[oa]|responsable|vendedora?|gerente|equipo|soporte',
    filler: 'una?|el|la|su|algun|alguna',
    want: 'quiero|quisiera|necesito|prefiero|dame|hay',
    talkTo:
      '(?:hablar|chatear|contactar|comunicar(?:me)?|comunica(?:me|s)|pasa(?:r?me|s)|paseme|pon(?:er)?me)(?: directamente| en contacto)? con',
    tail: 'que|ahora|ya|no|para|aqui|disponible|y',
    please: 'por favor|porfa|gracias|hola|no|si',
    negation: 'no (?:quiero|necesito|hace falta|es necesario)|sin|nunca|no(?= $)',
    idioms: 'no quiero (?:hablar con )?una? (?:bot|robot|maquina)',
  },
  de: {
    human:
      'mensch(?:en)?|echten? person|mitarbeiter(?:in)?|berater(?:in)?|kunden(?:service|dienst|support)',
    someone: 'jemand(?:e[mn])?|person|inhaber(?:in)?|chef(?:in)?|team|support|verkaufer(?:in)?',
    filler:
      'ein(?:e[mnr]?)?|de[mnr]|ihrem|echte[mnr]?|richtige[mnr]?|menschliche[mnr]?|bitte|lieber',
    want: 'will|mochte|brauche|hatte gerne?|gibt es',
    talkTo: '(?:verbinden sie|verbinde) mich(?: bitte)? mit|kontakt (?:zu|mit)',
    tail: 'sprechen|erreichen|der|jetzt|sofort|keinen|hier|und',
    please: 'bitte|danke|hallo|nein|ja',
    negation: 'nicht|kein(?:en)?|ohne|nie',
    idioms:
      '(?:mit|zu) (?:\\w+ ){0,2}(?:menschen|person|mitarbeiter(?:in)?|berater(?:in)?|jemand(?:e[mn])?|inhaber(?:in)?|kunden(?:service|dienst)|support) (?:\\w+ ){0,2}(?:sprechen|reden|chatten|schreiben|verbinden|verbunden|weiterleiten)',
  },
  it: {
    human:
      '(?:essere |operatore )?umano|persona (?:vera|reale|fisica)|operat(?:ore|rice)|servizio clienti|assistenza clienti',
    someone: 'qualcuno|persona|responsabile|titolare|proprietario|agente|consulente|assistenza',
    filler: 'un[ao]?|il|la|l|vostro|ver[ao]',
    want: 'voglio|vorrei|preferisco|mi serve|bisogno di|c e',
    talkTo:
      '(?:parlare|chattare)(?: direttamente)? con|in contatto con|contattare|passami|passarmi|mi pass[ai]',
    tail: 'che|per|adesso|ora|subito|non|qui|disponibile|e',
    please: 'per favore|per piacere|grazie|ciao|buongiorno|no|si',
    negation: 'non (?:voglio|serve|ho bisogno di|devo)|senza|mai|non(?: ho)?(?= $)',
    idioms: 'non voglio (?:parlare con )?un (?:bot|robot)',
  },
  pt: {
    human:
      '(?:ser |atendente |atendimento )?humano|pessoa (?:real|de verdade)|atendente|operadora?|apoio ao cliente',
    someone: 'alguem|pessoa|responsavel|gerente|don[oa]|vendedora?|agente|equip[ae]|suporte',
    filler: 'uma?|o|a|algum|alguma',
    want: 'quero|queria|preciso de|prefiro|gostaria de|chama|chamar|tem',
    talkTo:
      '(?:falar|conversar)(?: diretamente)? com|(?:passa|passe|transfere|transfira|transferir)(?: me)? (?:para|pra)',
    tail: 'que|para|agora|ja|nao|aqui|ai|disponivel|e',
    please: 'por favor|pfv?|obrigad[oa]|ola|oi|nao|sim',
    negation: 'nao (?:quero|preciso(?: de)?|e preciso)|sem|nunca|nao(?= $)',
    idioms: 'nao quero (?:falar com )?(?:um )?(?:robo|bot)',
  },
};
