import { LOCALES, type Locale } from '@live-chat/protocol';
import { countPhrasesOf } from './phrases';
import { isNativeTo, joinCompounds } from './thesaurus';

/**
 * The words of a shopper's question that say nothing about what is wanted. Negations are left out
 * on purpose: one that the agent cannot weigh must lead to a handover.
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
    same enough exact replace replacement treat surprise upgrade via become becomes spot mostly sometimes often probably
    hold holds contain contains include includes feature features featuring support supports handle plug
    wise different various somewhere someones anybody somebody ideally preferred
    able under inside safe stay stays stayed true vibe vibes gear goods bits hear tag tags pricetag anyhow somehow
    yours ours theirs itself yourself yourselves himself herself cannot whatre whos whove wouldve couldve theyve weve isit
    gets goes went gone came coming took taken taking gave given gives told telling knew known seem seems seemed looks looked
    finding found tried tries needing liking picked picking choosing deciding decide considering consider planning plan plans
    browsing shopped sold sells offers provide provides suits suited appreciate appreciated advise
    earlier almost far further furthermore however therefore thus meanwhile otherwise least less once
    sure certain particular specific general whole entire main bunch loads tons plenty
    damn dang darn shoot yay aww nah hmmm huh meh omfg wtf shame pity bummer fab brilliant excellent wonderful fantastic
    variety choice choices line lineup inventory offering carrying bring add put pick try view locate
    instead plus matching match similar such sorta than within across per whichever whatever everyone`,
  fr: `a acheter ai aimerais alors article articles as au aussi autre aux avec avez avoir besoin c ca ce cela
    celle celui ces cet cette cherche cherchons chose comme commander comment d dans de des du elle elles en
    encore est et faut il ils j je l la le les m me moi montrer montrez nous on ont ou paire par peut
    peux plait pour pourriez pouvez produit produits proposez puis qu que quel quelle quelles quelque quels
    quoi recherche s serait sont souhaite sur svp t te toujours tu un une vendez veux voir vos votre
    voudrais vous y politique faites mon ma mes acceptez auriez fais fait tres couleur taille cadeau idee offrir modele genre
    aurais aimerait serait ce suis sa ses son lui leur quelques quels quelles trouver prendre avez existe plutot meme`,
  es: `a al algo algun alguna algunas algunos articulo articulos aun busco buscando como comprar con cual
    cuales de del donde el en es esa ese eso esta estan estas este esto estos estoy favor gustaria hay
    interesa la las le lo los me muestrame necesito o otro par para podria por producto productos puede puedo
    que queria quiero quisiera se si son su sus teneis tiene tienen tienes todavia tu un una unas unos
    usted ustedes ver venden vendeis vendes vuestra vuestro y politica hacen aceptan aceptais mi mis muy mas color talla regalo modelo tipo viene vienen
    haceis hace tendreis vendeis mostrar ensenar encontrar tambien ella unas cuantos cuantas tengo`,
  de: `aber als am an artikel auch auf aus bei bestellen bitte brauche das dem den denn der des die diese
    diesen dieser dieses du ein eine einem einen einer eines er es etwas euch euer eure fuhren fuhrt fur gerne gern
    gibt gibts haben habt hast hat hatte ich ihnen ihr ihre im in ist kann kaufen konnen konnt mal man mir mit
    mochte nach noch oder paar produkt produkte sehen sie sind suche und verkaufen verkauft vom von wann was
    welche welchen welcher welches wie wir wo wurde zeig zeigen zu zum zur mein meine meinen meinem meiner sehr farbe grosse geschenk modell irgendwas akzeptiert akzeptieren bietet
    ihn ihm seine einer habt nehmen finden suchen so bin viele wird werden`,
  it: `a acquistare al alla anche ancora articoli articolo avete bisogno c cerco cercando che ci come comprare
    con cosa da dei del della delle di dove e favore gli ha hai ho i il in l la le lo mi mostrami nel o paio
    per posso potete prodotti prodotto qual quanto qualche qualcosa quale quali quello questa queste questi questo
    serve si sono sto su un una uno vedere vendete voglio voi vorrei vostra vostro politica fate accettate mio mia miei molto colore taglia regalo modello tipo degli
    d dell all nella sul sulla lui lei suo sua trovare fa fanno quanti quante viene avreste`,
  pt: `a ainda algo algum alguma algumas alguns ao artigo artigos as com como comprar da das de do dos e
    ele ela em essa esse esta estao este estou eu favor gostaria ha isso me mostre na nas no nos o onde os ou par
    para pode podem por posso preciso procurando procuro produto produtos quais qual quanto que queria quero sao
    se seu sua tem ter um uma umas uns vende vendem ver voce voces vossa vosso politica fazem aceitam meu minha meus minhas muito mais cor tamanho presente modelo tipo
    tambem dele dela encontrar mostrar quantos quantas tenho vem fica faz`,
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
