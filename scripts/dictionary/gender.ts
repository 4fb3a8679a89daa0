import type { PartOfSpeech } from "@/domain/parts-of-speech";

const wordsOf = (text: string) => new Set(text.split(/\s+/));

// Everyday nouns whose ending misleads.
const FEMININE = wordsOf(
  `ave base bici calle carne catástrofe cárcel cicatriz clase clave col coliflor constante
  corriente coz crin cruz élite fase fe fiebre flor foto frase fuente gente gripe hambre hélice
  higiene hoz imagen índole labor leche ley liebre llave lombriz luz madre mano masacre matriz
  medianoche mente miel moto muerte mujer nariz nave nieve noche nube pared paz peste perdiz piel
  pirámide postal raíz razón red sal sangre sartén sed sede señal serpiente sien suerte tarde tele
  torre tos tribu vacaciones virgen voz web parte mamá cámara`
);
const MASCULINE = wordsOf(
  `ajedrez análisis aroma clima crucigrama día diagrama dilema diploma dogma drama énfasis enigma
  esquema fantasma gas gorila idioma lema mapa mediodía oasis panorama paraguas paréntesis pez pie
  pijama planeta poema problema programa rompecabezas síntoma sistema telegrama tema tranvía trauma
  yoga arte mar`
);
/** The gender changes with the meaning or the person: el capital, la capital. */
const EITHER = wordsOf(
  `capital central cólera coma cometa corte cura editorial final frente guardia guía juez mañana
  margen modelo orden papa pendiente piloto policía radio terminal testigo`
);

const FEMININE_ENDING = /(as?|[csxgntl]ión|[dt]ad|[lt]ud|umbre|ie|ez|triz|sis|itis|iones|dades)$/;
/** Endings that tell the gender of nearly every noun that has them. */
const TELLING_ENDING =
  /(os?|or|aje|[csx]ión|ciones|[dt]ad|tud|itis|(?<!ist|m|cid|crat|aut|eut|iatr|it|ópat)a)$/;

export function isFeminineByRule(noun: string): boolean {
  return FEMININE.has(noun) || (FEMININE_ENDING.test(noun) && !MASCULINE.has(noun));
}

/** A wrong gender is worse than none, so it is given only where a second sign bears it out. */
export function nounLabel(
  noun: string,
  gendersElsewhere: (noun: string) => string[]
): PartOfSpeech {
  const [head = ""] = noun.split(" ");
  const isFeminine = isFeminineByRule(head);
  const theirs = gendersElsewhere(head);
  const isBorneOut =
    theirs.length > 0
      ? theirs.includes(isFeminine ? "f" : "m") && !theirs.includes("mf")
      : TELLING_ENDING.test(head);
  if (EITHER.has(head) || !(isBorneOut || FEMININE.has(head) || MASCULINE.has(head))) {
    return "noun";
  }
  return isFeminine ? "feminine noun" : "masculine noun";
}
