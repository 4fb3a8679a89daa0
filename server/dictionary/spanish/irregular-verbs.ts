// The forms that the spelling list holds as words of their own, with no tie to their verb.

const withEndings = (stem: string, endings: string) =>
  endings.split(" ").map((ending) => stem + ending);
const pastForms = (stem: string) =>
  withEndings(stem, "ron ra ras ramos rais ran se ses semos seis sen re res ren").map((form) =>
    form.replace(/e(?=(ra|se)mos$)/, "é")
  );
const strongPast = (stem: string) => [
  ...withEndings(stem, "e iste o imos isteis"),
  ...pastForms(`${stem}ie`),
];
const future = (stem: string) => withEndings(stem, "é ás á emos éis án ía ías íamos íais ían");
const stressedPresent = (stem: string) => withEndings(stem, "o es e en a as an");
const listed = (forms: string) => forms.split(" ");

const PAST_OF_SER_AND_IR = [...listed("fui fuiste fue fuimos fuisteis"), ...pastForms("fue")];

const FORMS = Object.entries({
  ser: [
    ...listed("soy eres es somos sois son era eras éramos erais eran siendo sido"),
    ...withEndings("se", "a as amos áis an"),
    ...future("ser"),
    ...PAST_OF_SER_AND_IR,
  ],
  ir: [
    ...listed("voy vas va vamos vais van iba ibas íbamos ibais iban yendo ido ve id"),
    ...withEndings("vay", "a as amos áis an"),
    ...future("ir"),
    ...PAST_OF_SER_AND_IR,
  ],
  estar: [...withEndings("est", "oy ás á án é és én"), ...strongPast("estuv")],
  haber: [
    ...listed("he has ha hay hemos han"),
    ...withEndings("hay", "a as amos áis an"),
    ...strongPast("hub"),
    ...future("habr"),
  ],
  dar: [...listed("doy dais dé deis di diste dio dimos disteis"), ...pastForms("die")],
  poder: [
    ...stressedPresent("pued"),
    ...listed("podemos podéis podamos podáis pudiendo"),
    ...strongPast("pud"),
    ...future("podr"),
  ],
  andar: strongPast("anduv"),
  jugar: withEndings("jueg", "o as a an ue ues uen"),
  oler: stressedPresent("huel"),
  soler: stressedPresent("suel"),
  saber: ["sé"],
  ver: listed("ves ve veis ven vi vio"),
  decir: ["di", ...future("dir")],
  hacer: ["haz", "hice", "hizo"],
  poner: ["pon"],
  salir: ["sal"],
  tener: ["ten"],
  venir: ["ven"],
});

// prettier-ignore
const PARTICIPLE_ENDINGS = Object.entries({
  biert: "brir", crit: "cribir", dich: "decir", hech: "hacer", fech: "facer", muert: "morir",
  puest: "poner", uelt: "olver", vist: "ver", rot: "romper", frit: "freír", impres: "imprimir",
});

export function irregularInfinitives(form: string): string[] {
  return FORMS.filter(([, forms]) => forms.includes(form)).map(([infinitive]) => infinitive);
}

/** Guesses, for the caller to check: "devolver" for "devuelta". */
export function infinitivesOfParticiple(form: string): string[] {
  const [, stem = ""] = /^(.+)[oa]s?$/.exec(form) ?? [];
  return PARTICIPLE_ENDINGS.filter(([ending]) => stem.endsWith(ending)).map(
    ([ending, infinitive]) => stem.slice(0, -ending.length) + infinitive
  );
}
