/**
 * Each item's lines in espeak-ng's phoneme mnemonics, by file stem.
 *
 * From Arabic text, espeak-ng shortens the name Allah, reads silent alifs and case endings at a
 * pause, and does not join the article to the previous word, so it is given phonemes instead.
 *
 * `?` hamza, `A` ayn, `H` ha, `X` kha, `Q` ghayn, `T` tha, `D` dhal, `S` shin, `dZ` jim, `R` ra,
 * `j` ya, `s[` sad, `dH` dad, `t[` ta, `.` emphatic vowel, `:` long, `'` stress.
 */
export const PRONUNCIATIONS: Record<string, string[]> = {
  tekbir: [
    "?all'a.:hu ?'akbaRu ll'a.:hu ?'akbaR",
    "l'a: ?il'a:ha ?'illa ll'a.:hu wall'a.:hu ?'akbaR",
    "?all'a.:hu ?'akbaRu walill'a:hil H'amd",
  ],
  salavat: [
    "?alla.:h'umma s['a.lli A'ala: sajj'idina: muH'ammad",
    "waA'ala: ?'a:li sajj'idina: muH'ammad",
  ],
  'yemek-duasi': [
    "?alH'amdu lill'a:hil l'aDi: ?at[A'amana: wasaq'a:na:",
    "wadZaA'alana: m'inal muslim'i:n",
  ],
  tahiyyat: [
    "?at:aHijj'a:tu lill'a:hi was[s[a.law'a:tu wat[:a.jjib'a:t",
    "?assal'a:mu Aal'ajka ?'ajjuhan nab'ijju waR'aHmatu ll'a.:hi wabaRak'a:tuh",
    "?assal'a:mu Aal'ajna: waA'ala: Aib'a:di ll'a:his[ s[a.:liH'i:n",
    "?'aShadu ?al l'a: ?il'a:ha ?'illa ll'a.:h",
    "wa?'aShadu ?'anna muH'ammadan A'abduhu: waRas'u:luh",
  ],
  'rabbena-atina': [
    "R'ab:ana: ?'a:tina: fid:'unja: Has'anataw w'afil ?a:X'iRati H'asanah",
    "waq'ina: AaD'a:ban n'a:R",
  ],
  'kunut-1': [
    "?alla.:h'umma ?'inna: nastaA'i:nuka wanastaQf'iRuka wanastahd'i:k",
    "wan'u?minu b'ika wanat'u:bu ?il'ajk",
    "wanataw'ak:alu Aal'ajka wan'uTni: Aal'ajkal X'ajRa k'ullah",
    "naSk'uRuka wal'a: nakf'uRuk",
    "wan'aXlaAu wan'atRuku maj jafdZ'uRuk",
  ],
  'kunut-2': [
    "?alla.:h'umma ?ijj'a:ka n'aAbudu wal'aka nus['a.lli: wan'asdZud",
    "wa?il'ajka n'asAa: wan'aHfid",
    "n'aRdZu: RaHm'ataka wan'aXSa: AaD'a:bak",
    "?'inna AaD'a:baka bilkuff'a:Ri m'ulHiq",
  ],
  'surah-105-1-5': [
    "?'alam t'aRa k'ajfa f'aAala R'ab:uka bi?as[H'a:bil f'i:l",
    "?'alam j'adZAal k'ajdahum fi: tadHl'i:l",
    "wa?'aRsala Aal'ajhim t['a.jRan ?aba:b'i:l",
    "taRm'i:him biHidZ'a:Ratim min sidZ:'i:l",
    "fadZaA'alahum kaA'as[fim ma?k'u:l",
  ],
  'surah-106-1-4': [
    "li?i:l'a:fi quR'ajS",
    "?i:l'a:fihim R'iHlataS Sit'a:?i was[s['a.jf",
    "falj'aAbudu: R'ab:a h'a:Dal b'ajt",
    "?all'aDi: ?at[A'amahum min dZ'u:Aiw wa?a:m'anahum min X'awf",
  ],
  'surah-108-1-3': [
    "?'inna: ?aAt[a.jn'a:kal k'awTaR",
    "fas['a.lli liR'ab:ika w'anHaR",
    "?'inna Sa:n'i?aka h'uwal ?'abtaR",
  ],
  'surah-110-1-3': [
    "?'iDa: dZ'a:?a n'as[Ru ll'a.:hi walf'atH",
    "waRa?'ajtan n'a:sa jadXul'u:na fi: d'i:ni ll'a:hi ?afw'a:dZa:",
    "fas'ab:iH biH'amdi R'ab:ika wastaQf'iRh _: ?'innahu: k'a:na taww'a:ba:",
  ],
  'surah-111-1-5': [
    "t'ab:at j'ada: ?'abi: l'ahabiw wat'ab:",
    "ma: ?'aQna: A'anhu m'a:luhu: wam'a: k'asab",
    "saj'as[la: n'a:Ran D'a:ta l'ahab",
    "wamRa?'atuhu: Hamm'a:latal H'at[a.b",
    "fi: dZ'i:diha: H'ablum mim m'asad",
  ],
  'surah-112-1-4': [
    "q'ul h'uwa ll'a.:hu ?'aHad",
    "?all'a.:hus[ s['a.mad",
    "lam j'alid w'alam j'u:lad",
    "w'alam j'akul l'ahu: k'ufuwan ?'aHad",
  ],
  'surah-113-1-5': [
    "q'ul ?aA'u:Du biR'ab:il f'alaq",
    "min S'aRRi ma: X'alaq",
    "wam'in S'aRRi Q'a:siqin ?'iDa: w'aqab",
    "wam'in S'aRRin naffa:T'a:ti fil A'uqad",
    "wam'in S'aRRi H'a:sidin ?'iDa: H'asad",
  ],
};
