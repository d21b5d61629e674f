import type { PrayerText } from './prayerText.js';

/** Declarations of faith and the prayers of daily life. */
export const DAILY_PRAYERS: PrayerText[] = [
  {
    key: 'euzu-besmele',
    title: 'Eûzü-Besmele',
    arabicLines: ['أَعُوذُ بِاللَّهِ مِنَ الشَّيْطَانِ الرَّجِيمِ', 'بِسْمِ اللَّهِ الرَّحْمَٰنِ الرَّحِيمِ'],
    transliterationLines: ["Eûzü billâhi mine'ş-şeytâni'r-racîm", "Bismillâhi'r-rahmâni'r-rahîm"],
    meaning: {
      tr: "Kovulmuş şeytandan Allah'a sığınırım. Rahmân ve Rahîm olan Allah'ın adıyla başlarım.",
      en: 'I seek refuge in Allah from Satan, the outcast. I begin in the name of Allah, the Most Compassionate, the Most Merciful.',
    },
  },
  {
    key: 'kelime-i-tevhid',
    title: 'Kelime-i Tevhid',
    arabicLines: ['لَا إِلَٰهَ إِلَّا اللَّهُ', 'مُحَمَّدٌ رَسُولُ اللَّهِ'],
    transliterationLines: ['Lâ ilâhe illallâh', 'Muhammedün rasûlullâh'],
    meaning: {
      tr: "Allah'tan başka ilah yoktur. Hz. Muhammed, Allah'ın elçisidir.",
      en: 'There is no god but Allah. Muhammad is the messenger of Allah.',
    },
  },
  {
    key: 'kelime-i-sehadet',
    title: 'Kelime-i Şehâdet',
    arabicLines: ['أَشْهَدُ أَنْ لَا إِلَٰهَ إِلَّا اللَّهُ', 'وَأَشْهَدُ أَنَّ مُحَمَّدًا عَبْدُهُ وَرَسُولُهُ'],
    transliterationLines: [
      'Eşhedü en lâ ilâhe illallâh',
      'Ve eşhedü enne Muhammeden abdühû ve rasûlüh',
    ],
    meaning: {
      tr: "Allah'tan başka ilah olmadığına şahitlik ederim. Hz. Muhammed'in O'nun kulu ve elçisi olduğuna da şahitlik ederim.",
      en: 'I bear witness that there is no god but Allah, and I bear witness that Muhammad is His servant and messenger.',
    },
  },
  {
    key: 'rabbi-yessir',
    title: 'Rabbi Yessir',
    arabicLines: ['رَبِّ يَسِّرْ وَلَا تُعَسِّرْ', 'رَبِّ تَمِّمْ بِالْخَيْرِ'],
    transliterationLines: ['Rabbi yessir ve lâ tüassir', "Rabbi temmim bi'l-hayr"],
    meaning: {
      tr: 'Rabbim, işimi kolaylaştır, zorlaştırma. Rabbim, onu hayırla tamamla.',
      en: 'My Lord, make it easy and do not make it hard. My Lord, bring it to a good end.',
    },
  },
  {
    key: 'tekbir',
    title: 'Tekbir',
    arabicLines: ['اللَّهُ أَكْبَرُ اللَّهُ أَكْبَرُ', 'لَا إِلَٰهَ إِلَّا اللَّهُ وَاللَّهُ أَكْبَرُ', 'اللَّهُ أَكْبَرُ وَلِلَّهِ الْحَمْدُ'],
    transliterationLines: [
      'Allâhü ekber, Allâhü ekber',
      'Lâ ilâhe illallâhü vallâhü ekber',
      "Allâhü ekber ve lillâhi'l-hamd",
    ],
    meaning: {
      tr: "Allah en büyüktür, Allah en büyüktür. Allah'tan başka ilah yoktur ve Allah en büyüktür. Allah en büyüktür, her övgü Allah içindir.",
      en: 'Allah is the greatest, Allah is the greatest. There is no god but Allah, and Allah is the greatest. Allah is the greatest, and all praise is for Allah.',
    },
  },
  {
    key: 'salavat',
    title: 'Salavât',
    arabicLines: ['اللَّهُمَّ صَلِّ عَلَىٰ سَيِّدِنَا مُحَمَّدٍ', 'وَعَلَىٰ آلِ سَيِّدِنَا مُحَمَّدٍ'],
    transliterationLines: [
      'Allâhümme salli alâ seyyidinâ Muhammed',
      'Ve alâ âli seyyidinâ Muhammed',
    ],
    meaning: {
      tr: "Allah'ım, Efendimiz Muhammed'e ve Efendimiz Muhammed'in ailesine rahmet eyle.",
      en: 'O Allah, send Your mercy on our master Muhammad and on the family of our master Muhammad.',
    },
  },
  {
    key: 'yemek-duasi',
    title: 'Yemek Duası',
    arabicLines: ['الْحَمْدُ لِلَّهِ الَّذِي أَطْعَمَنَا وَسَقَانَا', 'وَجَعَلَنَا مِنَ الْمُسْلِمِينَ'],
    transliterationLines: ["Elhamdü lillâhillezî et'amenâ ve sekânâ", "Ve cealenâ mine'l-müslimîn"],
    meaning: {
      tr: "Bizi yediren, içiren ve Müslümanlardan kılan Allah'a hamdolsun.",
      en: 'Praise be to Allah, who gave us food and drink and placed us among the Muslims.',
    },
  },
  {
    key: 'ezan-duasi',
    title: 'Ezan Duası',
    arabicLines: [
      'اللَّهُمَّ رَبَّ هَٰذِهِ الدَّعْوَةِ التَّامَّةِ',
      'وَالصَّلَاةِ الْقَائِمَةِ',
      'آتِ مُحَمَّدًا الْوَسِيلَةَ وَالْفَضِيلَةَ',
      'وَابْعَثْهُ مَقَامًا مَحْمُودًا الَّذِي وَعَدْتَهُ',
      'إِنَّكَ لَا تُخْلِفُ الْمِيعَادَ',
    ],
    transliterationLines: [
      "Allâhümme rabbe hâzihi'd-da'veti't-tâmmeh",
      "Ve's-salâti'l-kâimeh",
      "Âti Muhammedeni'l-vesîlete ve'l-fadîleh",
      "Veb'ashü makâmen mahmûdenillezî veadteh",
      "İnneke lâ tuhlifü'l-mîâd",
    ],
    meaning: {
      tr: "Bu eksiksiz çağrının ve kılınacak namazın Rabbi olan Allah'ım! Hz. Muhammed'e cennetteki en yüce dereceyi ve üstünlüğü ver. Onu, kendisine söz verdiğin övülmüş makama ulaştır. Sen sözünden asla dönmezsin.",
      en: 'O Allah, Lord of this perfect call and of the prayer about to begin, grant Muhammad the highest rank in Paradise and excellence. Raise him to the praised station that You promised him. You never break Your promise.',
    },
  },
  {
    key: 'amentu',
    title: 'Âmentü',
    arabicLines: [
      'آمَنْتُ بِاللَّهِ وَمَلَائِكَتِهِ وَكُتُبِهِ وَرُسُلِهِ وَالْيَوْمِ الْآخِرِ',
      'وَبِالْقَدَرِ خَيْرِهِ وَشَرِّهِ مِنَ اللَّهِ تَعَالَىٰ',
      'وَالْبَعْثُ بَعْدَ الْمَوْتِ حَقٌّ',
      'أَشْهَدُ أَنْ لَا إِلَٰهَ إِلَّا اللَّهُ',
      'وَأَشْهَدُ أَنَّ مُحَمَّدًا عَبْدُهُ وَرَسُولُهُ',
    ],
    transliterationLines: [
      "Âmentü billâhi ve melâiketihî ve kütübihî ve rusülihî ve'l-yevmi'l-âhir",
      "Ve bi'l-kaderi hayrihî ve şerrihî minallâhi teâlâ",
      "Ve'l-ba'sü ba'de'l-mevti hakk",
      'Eşhedü en lâ ilâhe illallâh',
      'Ve eşhedü enne Muhammeden abdühû ve rasûlüh',
    ],
    meaning: {
      tr: "Allah'a, meleklerine, kitaplarına, peygamberlerine ve ahiret gününe; kadere, hayrın da şerrin de Yüce Allah'ın yaratmasıyla olduğuna inandım. Öldükten sonra dirilmek gerçektir. Allah'tan başka ilah olmadığına şahitlik ederim. Hz. Muhammed'in O'nun kulu ve elçisi olduğuna da şahitlik ederim.",
      en: 'I believe in Allah, His angels, His books, His messengers and the Last Day, and in destiny: its good and its bad are from Allah the Most High. The resurrection after death is true. I bear witness that there is no god but Allah, and I bear witness that Muhammad is His servant and messenger.',
    },
  },
];
