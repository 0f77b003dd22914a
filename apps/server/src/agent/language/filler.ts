import { LOCALES, type Locale } from '@live-chat/protocol';
import { countPhrasesOf } from './phrases';
import { isNativeTo, joinCompounds } from './thesaurus';
import { anyOf } from './words';

/**
 * The words of a shopper's question that say nothing about what is wanted. Negations are left out
 * on purpose: the agent cannot weigh them, so they lead to a handover.
 */
const FILLER_WORDS: Record<Locale, string> = {
  en: `a about accept after again also am an and any anything anywhere are as at available be browse
    buy by called can carry check choose collection come comes could currently day details did do does else
    find for from get give go going good got great had has have having here how hows i id if im in info
    information interested into is it item items its just kind kinds know let like list ll look looking instagram online saw seen site trying website love lovely
    many maybe me might more much need needed new nice now of offer on one ones only options or order other
    pair pairs perhaps piece please pls policy possible product products purchase quick question r range really
    recommend right search searching see seeking selection sell selling shop should show so some something
    sort still store suggest take takes tell that thats the them then there theres these they think this
    those three to today two type types u ur us ve want wanted wanting was we well were what whats when where
    which will wish with wonder wondering would ya you your yours d re
    all already always another around back been before being both but called during each either ever every everything her his hers
    my our us he she hes shes him mine myself theyre thatll itll while whose who why because though too very
    quite pretty rather even first next last ago soon later tonight tomorrow yesterday week weekend month year moment days
    make makes made making say says said mean meant help think thought guess keep keeps use used using feel fit fits
    gift gifts present presents idea ideas thing things stuff version versions model models style styles design
    colour color colours colors colored coloured shaped shape themed inspired size sized option suggestions recommendations
    link links pic pics picture photo photos page insta ig tiktok facebook ad web budget spend spending money
    four five six couple few several lot lots wear wearing sorts along out up over till until most way usually normally
    same enough exact replace treat surprise upgrade`,
  fr: `a acheter ai aimerais alors article articles as au aussi autre aux avec avez avoir besoin c ca ce cela
    celle celui ces cet cette cherche cherchons chose comme commander comment d dans de des du elle elles en
    encore est et faut il ils j je l la le les m me moi montrer montrez nous on ont ou paire par peut
    peux plait pour pourriez pouvez produit produits proposez puis qu que quel quelle quelles quelque quels
    quoi recherche s serait sont souhaite sur svp t te toujours tu un une vendez veux voir vos votre
    voudrais vous y politique faites mon ma mes acceptez auriez fais fait tres couleur taille cadeau idee offrir modele genre`,
  es: `a al algo algun alguna algunas algunos articulo articulos aun busco buscando como comprar con cual
    cuales de del donde el en es esa ese eso esta estan estas este esto estos estoy favor gustaria hay
    interesa la las le lo los me muestrame necesito o otro par para podria por producto productos puede puedo
    que queria quiero quisiera se si son su sus teneis tiene tienen tienes todavia tu un una unas unos
    usted ustedes ver venden vendeis vendes vuestra vuestro y politica hacen aceptan aceptais mi mis muy mas color talla regalo modelo tipo viene vienen`,
  de: `aber als am an artikel auch auf aus bei bestellen bitte brauche das dem den denn der des die diese
    diesen dieser dieses du ein eine einem einen einer eines er es etwas euch euer eure fuhren fuhrt fur gerne gern
    gibt gibts haben habt hast hat hatte ich ihnen ihr ihre im in ist kann kaufen konnen konnt mal man mir mit
    mochte nach noch oder paar produkt produkte sehen sie sind suche und verkaufen verkauft vom von wann was
    welche welchen welcher welches wie wir wo wurde zeig zeigen zu zum zur mein meine meinen meinem meiner sehr farbe grosse geschenk modell irgendwas akzeptiert akzeptieren bietet`,
  it: `a acquistare al alla anche ancora articoli articolo avete bisogno c cerco cercando che ci come comprare
    con cosa da dei del della delle di dove e favore gli ha hai ho i il in l la le lo mi mostrami nel o paio
    per posso potete prodotti prodotto qual quanto qualche qualcosa quale quali quello questa queste questi questo
    serve si sono sto su un una uno vedere vendete voglio voi vorrei vostra vostro politica fate accettate mio mia miei molto colore taglia regalo modello tipo degli`,
  pt: `a ainda algo algum alguma algumas alguns ao artigo artigos as com como comprar da das de do dos e
    ele ela em essa esse esta estao este estou eu favor gostaria ha isso me mostre na nas no nos o onde os ou par
    para pode podem por posso preciso procurando procuro produto produtos quais qual quanto que queria quero sao
    se seu sua tem ter um uma umas uns vende vendem ver voce voces vossa vosso politica fazem aceitam meu minha meus minhas muito mais cor tamanho presente modelo tipo`,
};

/** Chat shorthand, exclamations and the verbs of polite asking. None may name a thing or a fault. */
const CHATTER: Record<Locale, string> = {
  en: `abt actually ah ahh alright anyone anyway anyways apologies asap ask asking atm aw basically bit bro
    btw buying checking curious definitely dude em enquire enquiring enquiry erm fancy folks getting
    gimme gonna gorgeous gotta grab haha hmm honestly hope hoping idk ill inquire inquiring inquiry ive kinda kindly
    lemme likes literally lmk lol loves madam mate needs nvm oh omg ooh oops pleas plez plz possibly
    preferably ps purchasing quickly rn sir smth somethin sorry specifically sth tbh tho though thinking
    ugh uh um umm w wanna wants wat whether wondered wow writing wut y yall yeah yep yes yet youre youve`,
  fr: `ah aimerai bah ben bref dire dites donc euh excusez interesse interessee juste mdr oui pardon possible
    qqch question savoir stp tjrs tjs vs voila voudrai vraiment`,
  es: `ah bueno consulta decir decirme disculpa disculpe duda gusta jaja oye perdon podrian porfa porfavor
    porfis pregunta pues q saber tendrian tendran ud uds xfa`,
  de: `ach also eigentlich entschuldigung evtl frage fragen gruss grusse habe hattet ja kurz kurze lg
    mfg ne nen ob schon sagen vg vielleicht wissen wollte`,
  it: `allora cortesia dire dirmi domanda gentilmente interessa piacere potrei sapere scusa scusate scusi
    volevo`,
  pt: `ai desculpa duvida entao gente kkk pergunta pf pfv pra q saber sera teria vc vcs`,
};

const FILLER = new Map(
  LOCALES.map((locale) => [
    locale,
    new Set(`${FILLER_WORDS[locale]} ${CHATTER[locale]}`.split(/\s+/)),
  ]),
);

export function isFiller(word: string, locale: Locale): boolean {
  return FILLER.get(locale)?.has(word) ?? false;
}

const PEOPLE = `wife husband partner (?:girl|boy)?friends? [bg]f m[ou]m(?:my)? mother dad father parents son daughter sis(?:ter)?
  brother n(?:ie|ei)ce nephew aunt(?:ie)? uncle cousin gran(?:d\\w+|ny)? nan colleague coworker boss teen(?:ager)? student someone fiancee?
  mari amie? copine copain mere pere fille soeur frere espos[oa] marido novi[oa] amig[oa] madre padre hij[oa] herman[oa]
  frau freund(?:in)? mutter vater sohn tochter schwester bruder moglie marito ragazz[oa] figli[oa] sorella fratello
  namorad[oa] mae pai filh[oa] irmao?`;
const PRAISE = `little tiny basic simple plain regular normal standard classic decent proper cute cool beautiful
  stylish elegant dainty delicate subtle comfy comfortable sturdy durable tough reliable quality best favou?rite popular
  fun special latest old fresh handy ideal suitable super nicest amazing portable spare co[sz]y adorable stunning sick dope real genuine actual expensive pricey
  joli(?:e|s|es)? petite?s? bon(?:ne)?s? beau belle bonit[oa]s? buen[oa]? schone[nrs]? gute[nrs]? neue[nrs]? bell?[oa]? buon[oa]? bom boa`;
const OCCASIONS = `birthday bday christmas xmas anniversary graduation valentines? holiday everyday daily casual
  winter summer autumn spring travel hiking walking camping outdoors? school uni college office merch`;
const MILD = anyOf(`${PEOPLE} ${PRAISE} ${OCCASIONS} \\w{3,}(?:[aiu]l|e|nt|ous|ng|ed|b|st)ly`);

/** A person, praise, an occasion or an adverb. It never rules a product out, wherever it stands. */
export function isMild(word: string): boolean {
  return MILD.test(word);
}

/** One short word does not outweigh the visitor's known language: "hat" is also German. */
const KNOWN_LANGUAGE_LEAD = 1.5;
const TELLING_LENGTH = 5;

/** The language that explains most of a question. Product names often are in another. */
export function localeOfQuestion(words: string[], known: Locale): Locale {
  const joined = joinCompounds(words);
  const score = (locale: Locale): number => {
    const filler = words.filter((word) => isFiller(word, locale));
    const telling = filler.filter(({ length }) => length >= TELLING_LENGTH);
    const lead = locale === known ? KNOWN_LANGUAGE_LEAD : 0;
    const native = joined.filter((word) => isNativeTo(word, locale));
    const phrases = countPhrasesOf(locale, words.join(' '));
    return lead + filler.length + telling.length + native.length + 2 * phrases;
  };
  return LOCALES.reduce((best, locale) => (score(locale) > score(best) ? locale : best), known);
}
