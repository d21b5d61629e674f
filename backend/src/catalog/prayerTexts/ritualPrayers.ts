import type { PrayerText } from './prayerText.js';

/** The prayers recited within namaz, in their order there. */
export const RITUAL_PRAYERS: PrayerText[] = [
  {
    key: 'subhaneke',
    title: 'Sübhâneke',
    arabicLines: ['سُبْحَانَكَ اللَّهُمَّ وَبِحَمْدِكَ', 'وَتَبَارَكَ اسْمُكَ', 'وَتَعَالَىٰ جَدُّكَ', 'وَلَا إِلَٰهَ غَيْرُكَ'],
    transliterationLines: [
      'Sübhânekellâhümme ve bihamdik',
      'Ve tebârakesmük',
      'Ve teâlâ ceddük',
      'Ve lâ ilâhe ğayruk',
    ],
    meaning: {
      tr: "Allah'ım, sen her türlü eksiklikten uzaksın; seni överek anarım. Senin adın bereketlidir. Şanın yücedir. Senden başka ilah yoktur.",
      en: 'O Allah, You are free of every flaw, and I praise You. Your name is blessed. Your majesty is high above all. There is no god but You.',
    },
  },
  {
    key: 'tahiyyat',
    title: 'Tahiyyât',
    arabicLines: [
      'التَّحِيَّاتُ لِلَّهِ وَالصَّلَوَاتُ وَالطَّيِّبَاتُ',
      'السَّلَامُ عَلَيْكَ أَيُّهَا النَّبِيُّ وَرَحْمَةُ اللَّهِ وَبَرَكَاتُهُ',
      'السَّلَامُ عَلَيْنَا وَعَلَىٰ عِبَادِ اللَّهِ الصَّالِحِينَ',
      'أَشْهَدُ أَنْ لَا إِلَٰهَ إِلَّا اللَّهُ',
      'وَأَشْهَدُ أَنَّ مُحَمَّدًا عَبْدُهُ وَرَسُولُهُ',
    ],
    transliterationLines: [
      "Ettehiyyâtü lillâhi ve's-salevâtü ve't-tayyibât",
      "Esselâmü aleyke eyyühe'n-nebiyyü ve rahmetullâhi ve berakâtüh",
      "Esselâmü aleynâ ve alâ ibâdillâhi's-sâlihîn",
      'Eşhedü en lâ ilâhe illallâh',
      'Ve eşhedü enne Muhammeden abdühû ve rasûlüh',
    ],
    meaning: {
      tr: "Bütün saygılar, dualar ve güzel işler Allah içindir. Ey Peygamber! Selam, Allah'ın rahmeti ve bereketi senin üzerine olsun. Selam bizim ve Allah'ın iyi kullarının üzerine olsun. Allah'tan başka ilah olmadığına şahitlik ederim. Hz. Muhammed'in O'nun kulu ve elçisi olduğuna da şahitlik ederim.",
      en: "All reverence, prayers and good deeds are for Allah. Peace be upon you, O Prophet, with Allah's mercy and blessings. Peace be upon us and upon Allah's righteous servants. I bear witness that there is no god but Allah, and I bear witness that Muhammad is His servant and messenger.",
    },
  },
  {
    key: 'salli',
    title: 'Allâhümme Salli',
    arabicLines: [
      'اللَّهُمَّ صَلِّ عَلَىٰ مُحَمَّدٍ وَعَلَىٰ آلِ مُحَمَّدٍ',
      'كَمَا صَلَّيْتَ عَلَىٰ إِبْرَاهِيمَ وَعَلَىٰ آلِ إِبْرَاهِيمَ',
      'إِنَّكَ حَمِيدٌ مَجِيدٌ',
    ],
    transliterationLines: [
      'Allâhümme salli alâ Muhammedin ve alâ âli Muhammed',
      'Kemâ salleyte alâ İbrâhîme ve alâ âli İbrâhîm',
      'İnneke hamîdün mecîd',
    ],
    meaning: {
      tr: "Allah'ım! Hz. İbrahim'e ve ailesine rahmet ettiğin gibi Hz. Muhammed'e ve ailesine de rahmet eyle. Sen her övgüye layıksın, şanın yücedir.",
      en: 'O Allah, send Your mercy on Muhammad and his family, as You sent it on Abraham and his family. You are worthy of all praise and full of glory.',
    },
  },
  {
    key: 'barik',
    title: 'Allâhümme Bârik',
    arabicLines: [
      'اللَّهُمَّ بَارِكْ عَلَىٰ مُحَمَّدٍ وَعَلَىٰ آلِ مُحَمَّدٍ',
      'كَمَا بَارَكْتَ عَلَىٰ إِبْرَاهِيمَ وَعَلَىٰ آلِ إِبْرَاهِيمَ',
      'إِنَّكَ حَمِيدٌ مَجِيدٌ',
    ],
    transliterationLines: [
      'Allâhümme bârik alâ Muhammedin ve alâ âli Muhammed',
      'Kemâ bârakte alâ İbrâhîme ve alâ âli İbrâhîm',
      'İnneke hamîdün mecîd',
    ],
    meaning: {
      tr: "Allah'ım! Hz. İbrahim'e ve ailesine bereket verdiğin gibi Hz. Muhammed'e ve ailesine de bereket ver. Sen her övgüye layıksın, şanın yücedir.",
      en: 'O Allah, bless Muhammad and his family, as You blessed Abraham and his family. You are worthy of all praise and full of glory.',
    },
  },
  {
    key: 'rabbena-atina',
    title: 'Rabbenâ Âtinâ',
    arabicLines: ['رَبَّنَا آتِنَا فِي الدُّنْيَا حَسَنَةً وَفِي الْآخِرَةِ حَسَنَةً', 'وَقِنَا عَذَابَ النَّارِ'],
    transliterationLines: [
      "Rabbenâ âtinâ fi'd-dünyâ haseneten ve fi'l-âhirati haseneh",
      "Ve kınâ azâbe'n-nâr",
    ],
    meaning: {
      tr: 'Rabbimiz! Bize dünyada da ahirette de iyilik ver. Bizi ateşin azabından koru.',
      en: 'Our Lord, give us good in this world and good in the next, and keep us safe from the punishment of the Fire.',
    },
  },
  {
    key: 'rabbenagfirli',
    title: 'Rabbenağfirlî',
    arabicLines: ['رَبَّنَا اغْفِرْ لِي وَلِوَالِدَيَّ وَلِلْمُؤْمِنِينَ', 'يَوْمَ يَقُومُ الْحِسَابُ'],
    transliterationLines: [
      "Rabbenağfir lî ve li-vâlideyye ve li'l-mü'minîn",
      "Yevme yekûmü'l-hisâb",
    ],
    meaning: {
      tr: 'Rabbimiz! Hesabın görüleceği gün beni, annemi, babamı ve bütün inananları bağışla.',
      en: 'Our Lord, forgive me, my parents and all the believers on the day when the reckoning takes place.',
    },
  },
  {
    key: 'kunut-1',
    title: 'Kunut Duası 1',
    arabicLines: [
      'اللَّهُمَّ إِنَّا نَسْتَعِينُكَ وَنَسْتَغْفِرُكَ وَنَسْتَهْدِيكَ',
      'وَنُؤْمِنُ بِكَ وَنَتُوبُ إِلَيْكَ',
      'وَنَتَوَكَّلُ عَلَيْكَ وَنُثْنِي عَلَيْكَ الْخَيْرَ كُلَّهُ',
      'نَشْكُرُكَ وَلَا نَكْفُرُكَ',
      'وَنَخْلَعُ وَنَتْرُكُ مَنْ يَفْجُرُكَ',
    ],
    transliterationLines: [
      'Allâhümme innâ nesteînüke ve nestağfiruke ve nestehdîk',
      "Ve nü'minü bike ve netûbü ileyk",
      "Ve netevekkelü aleyke ve nüsnî aleyke'l-hayra külleh",
      'Neşküruke ve lâ nekfüruk',
      'Ve nahleu ve netrukü men yefcüruk',
    ],
    meaning: {
      tr: "Allah'ım! Senden yardım, bağışlanma ve doğru yolu göstermeni isteriz. Sana inanır, sana tövbe ederiz. Sana güvenir, seni bütün iyiliklerle överiz. Sana şükreder, nankörlük etmeyiz. Sana karşı gelenden ayrılır, uzak dururuz.",
      en: 'O Allah, we ask for Your help, Your forgiveness and Your guidance. We believe in You and turn to You in repentance. We rely on You and praise You for all that is good. We thank You and are not ungrateful. We part from and leave whoever defies You.',
    },
  },
  {
    key: 'kunut-2',
    title: 'Kunut Duası 2',
    arabicLines: [
      'اللَّهُمَّ إِيَّاكَ نَعْبُدُ وَلَكَ نُصَلِّي وَنَسْجُدُ',
      'وَإِلَيْكَ نَسْعَىٰ وَنَحْفِدُ',
      'نَرْجُو رَحْمَتَكَ وَنَخْشَىٰ عَذَابَكَ',
      'إِنَّ عَذَابَكَ بِالْكُفَّارِ مُلْحِقٌ',
    ],
    transliterationLines: [
      "Allâhümme iyyâke na'büdü ve leke nusallî ve nescüd",
      "Ve ileyke nes'â ve nahfid",
      'Nercû rahmeteke ve nahşâ azâbek',
      "İnne azâbeke bi'l-küffâri mülhık",
    ],
    meaning: {
      tr: "Allah'ım! Yalnız sana kulluk eder, senin için namaz kılar ve secde ederiz. Sana koşar, sana yaklaşmak için çalışırız. Rahmetini umar, azabından korkarız. Şüphesiz senin azabın inkâr edenlere ulaşır.",
      en: 'O Allah, we worship You alone, and for You we pray and prostrate. We strive toward You and hurry to serve You. We hope for Your mercy and fear Your punishment. Your punishment surely reaches those who disbelieve.',
    },
  },
];
