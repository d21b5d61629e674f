export const MATERIAL_CATEGORIES = [
  'surah',
  'recitation',
  'tajweed',
  'hadith',
  'prayer',
  'ethics',
  'biography',
] as const;

type MaterialCategory = (typeof MATERIAL_CATEGORIES)[number];

interface StarterMaterial {
  category: MaterialCategory;
  title: string;
  /** Plain text, with a blank line between paragraphs. */
  body: string;
}

function createMaterial(
  category: MaterialCategory,
  title: string,
  paragraphs: string[],
): StarterMaterial {
  return { category, title, body: paragraphs.join('\n\n') };
}

/** The texts that a new institution's library starts with. */
export const STARTER_MATERIALS: StarterMaterial[] = [
  createMaterial('surah', 'Fâtiha Suresini Tanıyalım', [
    "Fâtiha, “açan, başlangıç” demektir. Kur'an-ı Kerim bu sureyle başlar. Mekke döneminde inmiştir ve yedi ayettir.",
    "Surede önce âlemlerin Rabbi olan Allah'ı överiz. Sonra yalnız O'na kulluk ettiğimizi ve yalnız O'ndan yardım istediğimizi söyleriz. En sonunda bizi doğru yola iletmesi için dua ederiz.",
    'Fâtiha namazın her rekâtında okunur. Bitince “kabul et” anlamında “âmin” deriz; bu söz surenin bir ayeti değildir.',
  ]),
  createMaterial('surah', 'İhlâs Suresi Bize Ne Anlatır?', [
    "İhlâs, içten ve samimi olmak demektir. Kur'an-ı Kerim'in 112. suresidir ve dört ayettir.",
    "Bu sure bize Rabbimizi tanıtır: Allah birdir. Hiçbir şeye muhtaç değildir, her şey O'na muhtaçtır. Doğurmamış ve doğmamıştır. Hiçbir şey O'nun dengi değildir.",
    "Allah'ın bir olduğuna inanmaya tevhid denir. İhlâs suresi bu inancın özetidir.",
  ]),
  createMaterial('surah', 'Felak ve Nâs: Sığınma Sureleri', [
    "Felak ve Nâs, Kur'an-ı Kerim'in son iki suresidir. Felak beş, Nâs altı ayettir. İkisi de “De ki: Sığınırım” diye başlar. Bu yüzden ikisine birlikte Muavvizeteyn denir.",
    "Felak suresinde dışarıdan gelebilecek kötülüklerden ve kıskançlığın zararından, Nâs suresinde ise kalbimize fısıldanan kötü düşüncelerden Allah'a sığınırız.",
    "Peygamberimiz yatmadan önce İhlâs, Felak ve Nâs surelerini okurdu. (Buhârî, Fezâilü'l-Kur'ân)",
  ]),
  createMaterial('recitation', "Kur'an Okumaya Hazırlanırken", [
    'Abdestini al, temiz ve sessiz bir yer seç. Dik otur; böylece nefesin daha rahat yeter.',
    "Okumaya Eûzü-Besmele ile başla. Acele etme, her harfin hakkını ver. Kur'an'ı böyle tane tane okumaya tertil denir. (Müzzemmil suresi, 4. ayet)",
    "Bir başkası Kur'an okurken sessizce dinle. Dinlemek de öğrenmenin bir parçasıdır.",
  ]),
  createMaterial('recitation', 'Kolay Ezberlemenin Yolu', [
    'Önce dinle. Öğretmeninin okuyuşunu, metni gözünle takip ederek birkaç kez dinle. Yanlış ezberi düzeltmek, baştan doğru öğrenmekten daha zordur.',
    'Sonra parçalara ayır. İlk ayeti bakarak tekrar et, ardından bakmadan oku. İkinci ayeti öğrenince ikisini birleştir ve böyle devam et.',
    'Her gün on dakika çalışmak, haftada bir kez uzun süre çalışmaktan daha kalıcıdır. Yeni ezbere başlamadan önce dünkü ezberini bir kez oku.',
  ]),
  createMaterial('recitation', 'Nerede ve Nasıl Durulur?', [
    'Okurken sesi kesip nefes almaya vakıf denir. Durmak için en uygun yerler ayet sonları ve durak işaretleridir.',
    'Dururken kelimenin son harekesi çoğunlukla okunmaz: “ehadün” yerine “ehad” deriz. İki üstünle biten kelime bir elif uzatılır: “efvâcen” yerine “efvâcâ” deriz. Kelime yuvarlak te ile bitiyorsa bu harf “h” diye okunur.',
    'Nefesin ayetin ortasında biterse kelimeyi tamamlayıp dur. Sonra anlamı bozmayacak şekilde bir iki kelime geriden alarak devam et.',
  ]),
  createMaterial('tajweed', 'Med: Sesi Uzatmak', [
    'Med, uzatmak demektir. Üç med harfi vardır: elif, vav ve ya. Bu harfler harekesiz olduğunda elif üstünlü, vav ötreli, ya ise esreli harfin sesini uzatır.',
    'Med harfinden sonra hemze veya sükûn yoksa medd-i tabiî olur ve bir elif miktarı uzatılır. “Kâle” kelimesi böyledir.',
    'Med harfinden sonra aynı kelimede hemze gelirse medd-i muttasıl olur ve dört elif miktarı uzatılır. Nasr suresindeki “câe” kelimesi buna örnektir.',
  ]),
  createMaterial('tajweed', 'Tenvin ve Sâkin Nun', [
    'Tenvinin ve cezimli nunun nasıl okunacağını, ardından gelen harf belirler.',
    'İzhar: Altı boğaz harfinden (hemze, he, ayn, ha, ğayn, hı) biri gelirse nun açıkça okunur. Örnek: “en‘amte”.',
    'İdğam: Sonraki kelime ya, mim, nun veya vav ile başlarsa nun o harfe katılır ve ses genizden getirilir. Lam veya ra ile başlarsa geniz sesi olmadan katılır. Örnek: “yekün lehû”, “yeküllehû” diye okunur.',
    'İklab: Be harfi gelirse nun, mim sesine çevrilir. Örnek: “min ba‘di”, “mim ba‘di” diye okunur.',
    'İhfa: Kalan on beş harften biri gelirse nun gizlenir ve ses genizde tutulur. Örnek: “min şerri”.',
  ]),
  createMaterial('tajweed', 'Kalkale', [
    'Kalkale, harfi çıktığı yerden kuvvetli bir ses duyulacak şekilde, sarsarak okumaktır.',
    'Beş kalkale harfi vardır: kaf, tı, be, cim ve dal. Bunları “kutbu cedin” sözüyle aklında tutabilirsin.',
    'Bu harfler cezimli olduğunda veya üzerlerinde durulduğunda kalkale yapılır. İhlâs suresinin dört ayeti de dal harfiyle biter; her ayetin sonunda durarak alıştırma yapabilirsin.',
  ]),
  createMaterial('hadith', "Kur'an'ı Öğrenmek ve Öğretmek", [
    "Peygamberimiz şöyle buyurmuştur: “Sizin en hayırlınız, Kur'an'ı öğrenen ve öğreteninizdir.”",
    'Öğrendiğin her ayet değerlidir. Bildiğin bir sureyi kardeşine ya da arkadaşına çalıştırdığında hem ona yardım etmiş hem de kendi ezberini güçlendirmiş olursun.',
    "Kaynak: Buhârî, Fezâilü'l-Kur'ân, 21",
  ]),
  createMaterial('hadith', 'Her İş Niyetle Başlar', [
    'Peygamberimiz şöyle buyurmuştur: “Ameller niyetlere göredir. Herkese ancak niyet ettiği şey vardır.”',
    "Niyet, bir işi niçin yaptığımızdır. Ezberine başlarken yalnızca puanı ya da övgüyü değil, Allah'ın hoşnutluğunu kazanmayı düşün.",
    "Kaynak: Buhârî, Bed'ü'l-vahy, 1; Müslim, İmâre, 155",
  ]),
  createMaterial('hadith', 'Az da Olsa Devamlı', [
    "Peygamberimiz şöyle buyurmuştur: “Allah'ın en çok sevdiği amel, az da olsa devamlı olanıdır.”",
    'Bir günde çok çalışıp sonra bırakmak yerine her gün biraz çalış. Günde bir ayet ezberleyen, bir haftada Fâtiha suresini tamamlar.',
    'Kaynak: Buhârî, Rikâk, 18; Müslim, Müsâfirîn, 218',
  ]),
  createMaterial('prayer', 'Dua Nedir, Nasıl Edilir?', [
    "Dua, Allah'a seslenmek, O'na teşekkür etmek ve dileklerimizi O'na söylemektir. Rabbimiz bize çok yakın olduğunu ve dua edene karşılık verdiğini bildirir. (Bakara suresi, 186. ayet)",
    "Her yerde, her zaman ve kendi dilinde dua edebilirsin. Duaya Allah'a hamd ederek ve Peygamberimize salavat getirerek başlamak güzeldir.",
    'Yalnız kendin için değil; ailen, arkadaşların ve bütün insanlar için de iyilik iste. Dua ettikten sonra üzerine düşeni yapmayı unutma.',
  ]),
  createMaterial('prayer', 'Namazda Hangi Dua Nerede Okunur?', [
    'Sübhâneke, namazın başında, başlangıç tekbirinden sonra okunur.',
    'Tahiyyât, namazın her oturuşunda okunur. Son oturuşta onun ardından Salli, Bârik ve Rabbenâ duaları okunur, sonra selam verilir.',
    'Kunut duaları, Hanefî mezhebine göre vitir namazının üçüncü rekâtında, rükûdan önce okunur.',
  ]),
  createMaterial('prayer', 'Derse Başlarken', [
    "Kur'an-ı Kerim bize şu kısa duayı öğretir: “Rabbi zidnî ilmâ.” Anlamı “Rabbim, ilmimi artır” demektir. (Tâhâ suresi, 114. ayet)",
    'Hz. Mûsâ da zor bir göreve başlarken Rabbinden gönlüne ferahlık vermesini, işini kolaylaştırmasını ve sözünün anlaşılması için dilindeki bağı çözmesini istemiştir. (Tâhâ suresi, 25–28. ayetler)',
    'Ezberini okumadan önce heyecanlanırsan derin bir nefes al ve bu duaları hatırla.',
  ]),
  createMaterial('ethics', 'Doğruluk', [
    "Doğruluk, sözümüzle davranışımızın bir olmasıdır. Kur'an-ı Kerim bizden doğrularla beraber olmamızı ister. (Tevbe suresi, 119. ayet)",
    'Mekkeliler Peygamberimize, daha peygamber olmadan önce “güvenilir” anlamında el-Emîn derlerdi. Çünkü o yalan söylemez, emaneti korur ve sözünde dururdu.',
    'Çalışamadığın bir gün bunu öğretmenine açıkça söylemek de doğruluktur.',
  ]),
  createMaterial('ethics', 'Anne Babaya İyilik', [
    "Kur'an-ı Kerim anne babamıza iyi davranmamızı, onlara “öf” bile demeden güzel söz söylememizi ister. (İsrâ suresi, 23. ayet)",
    'Sofrayı kurmaya yardım etmek, çağırdıklarında cevap vermek ve teşekkür etmek birer iyiliktir.',
    'Onlar için dua etmeyi de unutma. Rabbenağfirlî duasını her okuduğunda annen ve baban için bağışlanma dilemiş olursun.',
  ]),
  createMaterial('ethics', 'İyi Bir Arkadaş Olmak', [
    "Kur'an-ı Kerim inananların kardeş olduğunu bildirir. Alay etmeyi, kötü lakap takmayı ve birinin arkasından konuşmayı yasaklar. (Hucurât suresi, 10–12. ayetler)",
    'Herkes aynı hızda öğrenmez. Arkadaşın okurken şaşırırsa gülme; sabırla bekle ve onu cesaretlendir.',
    'Birini kırdığında özür dile. Senden özür dilendiğinde de affetmeye çalış.',
  ]),
  createMaterial('biography', 'Peygamberimizin Çocukluğu', [
    "Peygamberimiz Hz. Muhammed, yaygın kabule göre 571 yılında Mekke'de doğdu. Annesinin adı Âmine, babasının adı Abdullah'tır. Babası o doğmadan önce vefat etmişti.",
    "İlk yıllarını sütannesi Halîme'nin yanında geçirdi. Altı yaşındayken annesini kaybedince ona dedesi Abdülmuttalib baktı.",
    "Sekiz yaşındayken dedesi de vefat etti ve amcası Ebû Tâlib'in yanında büyüdü. Çobanlık yaparak ailesine yardım etti, gençliğinde ticaretle uğraştı.",
  ]),
  createMaterial('biography', 'İlk Vahiy: “Oku!”', [
    'Peygamberimiz zaman zaman Mekke yakınlarındaki Hira mağarasına çekilir, düşünür ve ibadet ederdi.',
    '610 yılının Ramazan ayında, kırk yaşındayken, vahiy meleği Cebrâil ona Alak suresinin ilk beş ayetini getirdi. İlk emir “Yaratan Rabbinin adıyla oku!” idi.',
    "Heyecanla evine dönüp olanları eşi Hz. Hatice'ye anlattı. Hz. Hatice onu teselli etti ve ona ilk inanan kişi oldu. Kur'an'ın inişi yaklaşık yirmi üç yılda tamamlandı.",
  ]),
  createMaterial('biography', "Hicret: Mekke'den Medine'ye", [
    "Mekke'de baskılar artınca Müslümanlar 622 yılında Medine'ye göç etti. Bu göçe hicret denir.",
    "Peygamberimiz, kendisindeki emanetleri sahiplerine vermesi için Hz. Ali'yi Mekke'de bıraktı. Yakın dostu Hz. Ebû Bekir ile yola çıktı ve üç gün Sevr mağarasında kaldı.",
    "Göç edenlere muhacir, onlara evlerini açan Medineli Müslümanlara ensar denir. Peygamberimiz onları birbirine kardeş yaptı ve hep birlikte Mescid-i Nebevî'yi inşa ettiler.",
  ]),
];
