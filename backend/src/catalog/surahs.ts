import { SURAH_COUNT, loadSurahFile } from './quran.js';

export interface Surah {
  number: number;
  /** The name used in Turkey. */
  name: string;
  arabicName: string;
  verseCount: number;
}

// Ten surahs per row.
// prettier-ignore
const TURKISH_NAMES = [
  'Fâtiha', 'Bakara', 'Âl-i İmrân', 'Nisâ', 'Mâide', "En'âm", "A'râf", 'Enfâl', 'Tevbe', 'Yûnus',
  'Hûd', 'Yûsuf', "Ra'd", 'İbrâhîm', 'Hicr', 'Nahl', 'İsrâ', 'Kehf', 'Meryem', 'Tâhâ',
  'Enbiyâ', 'Hac', "Mü'minûn", 'Nûr', 'Furkân', 'Şuarâ', 'Neml', 'Kasas', 'Ankebût', 'Rûm',
  'Lokmân', 'Secde', 'Ahzâb', 'Sebe', 'Fâtır', 'Yâsîn', 'Sâffât', 'Sâd', 'Zümer', "Mü'min",
  'Fussilet', 'Şûrâ', 'Zuhruf', 'Duhân', 'Câsiye', 'Ahkâf', 'Muhammed', 'Fetih', 'Hucurât', 'Kâf',
  'Zâriyât', 'Tûr', 'Necm', 'Kamer', 'Rahmân', 'Vâkıa', 'Hadîd', 'Mücâdele', 'Haşr', 'Mümtehine',
  'Saff', 'Cuma', 'Münâfikûn', 'Teğâbün', 'Talâk', 'Tahrîm', 'Mülk', 'Kalem', 'Hâkka', 'Meâric',
  'Nûh', 'Cin', 'Müzzemmil', 'Müddessir', 'Kıyâmet', 'İnsân', 'Mürselât', 'Nebe', 'Nâziât', 'Abese',
  'Tekvîr', 'İnfitâr', 'Mutaffifîn', 'İnşikâk', 'Bürûc', 'Târık', "A'lâ", 'Gâşiye', 'Fecr', 'Beled',
  'Şems', 'Leyl', 'Duhâ', 'İnşirâh', 'Tîn', 'Alak', 'Kadir', 'Beyyine', 'Zilzâl', 'Âdiyât',
  'Kâria', 'Tekâsür', 'Asr', 'Hümeze', 'Fîl', 'Kureyş', 'Mâûn', 'Kevser', 'Kâfirûn', 'Nasr',
  'Tebbet', 'İhlâs', 'Felak', 'Nâs',
];

// The package vocalizes surah names inconsistently, in another script than its verses.
const MARK_OR_TATWEEL = /[\p{Mark}\u0640]/gu;
const ALIF_WASLA = '\u0671';
const ALIF = '\u0627';

/** @throws RangeError if `surahNumber` is not an integer from 1 to 114. */
export function getSurah(surahNumber: number): Surah {
  const name = TURKISH_NAMES[surahNumber - 1];
  if (!name) {
    throw new RangeError(`surahNumber must be from 1 to ${SURAH_COUNT}, received ${surahNumber}`);
  }
  const file = loadSurahFile(surahNumber);
  return {
    number: surahNumber,
    name,
    arabicName: file.name.normalize('NFC').replace(MARK_OR_TATWEEL, '').replace(ALIF_WASLA, ALIF),
    verseCount: file.verses.length,
  };
}

export function listSurahs(): Surah[] {
  return Array.from({ length: SURAH_COUNT }, (_, index) => getSurah(index + 1));
}

/** @throws RangeError if no surah has `turkishName`. */
export function getSurahNumber(turkishName: string): number {
  const index = TURKISH_NAMES.indexOf(turkishName);
  if (index === -1) throw new RangeError(`No surah has turkishName "${turkishName}"`);
  return index + 1;
}
