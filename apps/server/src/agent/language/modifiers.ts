import { anyOf } from './words';

const PEOPLE = `wife husband partner (?:girl|boy)?friends? [bg]f m[ou]m(?:my)? mother dad father parents son daughter sis(?:ter)?
  brother n(?:ie|ei)ce nephew aunt(?:ie)? uncle cousin gran(?:d\\w+|ny)? nan colleague coworker boss teen(?:ager)?
  student someone bff hubby wifey bestie buddy roommate teacher nana papa mama lovers? fans? fiancee?
  maman mari amie? copine copain mere pere fille soeur frere espos[oa] marido novi[oa] amig[oa] madre padre hij[oa] herman[oa]
  frau freund(?:in)? mutter vater sohn tochter schwester bruder moglie marito ragazz[oa] figli[oa] sorella fratello
  namorad[oa] mae pai filh[oa] irmao?`;
const PRAISE = `little tiny basic simple plain regular normal standard classic decent proper cute cool beautiful
  stylish elegant dainty delicate subtle comfy comfortable sturdy durable tough reliable quality best favou?rite popular
  fun special latest ancient current old fresh handy ideal suitable super nicest amazing
  portable spare co[sz]y adorable stunning sick dope real genuine actual expensive pricey
  joli(?:e|s|es)? petite?s? bon(?:ne)?s? beau belle bonit[oa]s? buen[oa]? schone[nrs]? gute[nrs]? neue[nrs]? bell?[oa]? buon[oa]? bom boa`;
const OCCASIONS = `birthday bday christmas xmas anniversary graduation valentines? holiday everyday daily casual
  winter summer autumn spring travel hiking walking camping outdoors? school uni college office merch`;
const MILD = anyOf(
  `${PEOPLE} ${PRAISE} ${OCCASIONS} \\w{3,}(?:[aiu]l|e|nt|ous|ng|ed|b|st)ly fully truly`,
);

/** A person, praise, an occasion or an adverb. It never rules a product out, wherever it stands. */
export function isMild(word: string): boolean {
  return MILD.test(word);
}

/** Matters of taste, which no two people would check alike. Materials and features are not. */
const TASTE = anyOf(`\\w{3,}ful unusual \\w{2,}(?:[cnr]k|ff|zz|ss|[nt]s|[bgk]l)y
  flashy slouchy witchy dangling shiny glittery skinny baggy roomy spacious relaxed oversized? snug fitted
  boho bohemian minimal minimalist(?:ic)? understated discreet statement bold edgy unique trendy chic sleek
  modern retro timeless traditional rustic rugged sporty formal preppy goth(?:ic)? grunge girly feminine masculine manly
  romantic whimsical celestial nautical layered layering stacking fine soft toasty thick heavy hefty strong
  compact pocketable natural eco friendly sustainable reusable practical versatile functional useful protective powerful fast speedy
  premium luxury luxurious beginner starter lasting duty branded official band lil wee sweet neat
  healing lucky spiritual artisan artisanal generic usual typical ordinary alternative affordable upscale flattering
  work commuter commuting gym trail trekking backpacking fishing weekend city
  urban beach picnic travelling traveling camp adventure party festival evening business
  (?:elegant|discret|simple|chic|original|moderne|solide|confortable|pratique|classique)e?s?
  (?:sencill|comod|pequen|modern|clasic|discret|practic|lind|piccol|carin|classic|robust|pratic)[oaie]s?
  elegant[ei]s? semplic[ei] resistent[ei]s? simples confortavel
  (?:schlicht|bequem|klein|hubsch|einfach|robust|stabil|modern|elegant|praktisch)(?:e[nrsm]?)?`);

/** Beside a thing's name it only puts the products in order: "dangly earrings". */
export function isTaste(word: string): boolean {
  return TASTE.test(word);
}

const DEMANDING =
  anyOf(`gaming games editing rendering ski(?:ing)? snowboarding diving swimming surfing climbing
  mountaineering welding motorcycl(?:e|ing) motorbike induction
  jeux plongee natation escalade juegos esquiar bucear nadar escalar zocken skifahren tauchen schwimmen klettern
  giocare sciare nuotare arrampicata jogos mergulho natacao escalada`);

/** A purpose that an ordinary product of its kind fails at, so the catalog must vouch for it. */
export function isDemanding(word: string): boolean {
  return DEMANDING.test(word);
}
