import { INSTITUTION_CODE_LENGTH, PIN_LENGTH } from '../../api/sharedLimits';

/** Sentences use neither "sen" nor "siz" until a PIN has shown the reader's role. */
export const auth = {
  tagline: 'Dinle, tekrar et, ezberle.',
  fields: {
    institutionCode: 'Okul kodu',
    institutionCodeLength: 'Okul kodu {{length}} harf ve rakamdan oluşur.',
    username: 'Kullanıcı adı',
    password: 'Şifre',
    usernameRule: '3–30 harf ya da rakam, boşluksuz. Nokta ve tire de olur.',
    newPassword: 'Yeni şifre',
    displayName: 'Adınız ve soyadınız',
    fullName: 'Ad soyad',
    slipName: 'Kâğıttaki ad soyad',
    pin: "Kayıt PIN'i",
  },
  signIn: {
    title: 'Merhaba!',
    addAccountTitle: 'Başka bir hesap ekle',
    subtitle: 'Okul kodu, okulun verdiği kâğıtta yazar.',
    submit: 'Giriş yap',
    register: 'PIN ile kayıt ol',
    forgotPassword: 'Şifremi unuttum',
    createInstitution: 'Yeni okul kur',
    sessionExpiredTitle: '{{name}} için oturum sona erdi',
    sessionExpiredMessage:
      'Gönderilmeyi bekleyen okuma ve mesaj varsa yeniden giriş yapınca gidecek.',
  },
  register: {
    institution: {
      title: 'Okul kodunu gir',
      subtitle: `Okulun verdiği kâğıtta yazan ${INSTITUTION_CODE_LENGTH} karakter.`,
    },
    name: {
      title: 'Kâğıttaki adı yaz',
      subtitle: 'Ad ve soyad, kâğıtta yazdığı gibi. Veli kâğıdında çocuğun adı yazar.',
    },
    pin: {
      title: "Kayıt PIN'ini gir",
      subtitle: `Okulun verdiği kâğıtta yazan ${PIN_LENGTH} rakam.`,
    },
    childAccount: { title: 'Hesabını oluştur', subtitle: 'Giriş yaparken bunları kullanacaksın.' },
    adultAccount: {
      title: 'Hesabınızı oluşturun',
      subtitle: 'Giriş yaparken bunları kullanacaksınız.',
    },
    parentOf: 'Velisi olarak kaydoluyorsunuz',
    submit: 'Kayıt ol',
    signIn: 'Hesabım var, giriş yap',
  },
  refusal: {
    pinExpired: "PIN'ler 14 gün geçerlidir. Okuldan yeni bir PIN istemek gerekiyor.",
    pinUsed:
      'Daha önce kaydolunduysa kullanıcı adı ve şifreyle giriş yapılır. Değilse okula haber vermek gerekiyor.',
    remainingAttempts_one: '{{count}} deneme hakkı kaldı. Sonra 15 dakika beklemek gerekecek.',
    remainingAttempts_other: '{{count}} deneme hakkı kaldı. Sonra 15 dakika beklemek gerekecek.',
    checkName: 'PIN doğruysa ad, kâğıttakinden farklı yazılmış olabilir.',
    lockTitle: 'Biraz ara verelim',
  },
  forgotPassword: {
    title: 'Şifremi unuttum',
    subtitle: "Yeni şifre, bir sıfırlama PIN'iyle belirlenir.",
    whoIssues:
      "Öğrenciler PIN'i öğretmeninden, veliler ve öğretmenler okul yönetiminden ister. Kullanıcı adı da PIN'le birlikte verilir.",
    pinTitle: "Sıfırlama PIN'ini gir",
    pinSubtitle: '24 saat geçerlidir; 5 hatalı denemede iptal olur.',
    pin: "Sıfırlama PIN'i",
    submit: 'Şifreyi yenile',
    success: 'Şifre yenilendi. Diğer telefonlardaki oturumlar kapatıldı.',
  },
  createInstitution: {
    title: 'Okulunuzu kurun',
    subtitle: 'Kurulum kodunu, Rahle sunucusunu işleten kişi verir.',
    setupCode: 'Kurulum kodu',
    name: 'Okulun adı',
    accountTitle: 'Yönetici hesabınız',
    accountSubtitle: "Sınıfları ve PIN'leri bu hesapla yöneteceksiniz.",
    submit: 'Okulu kur',
    success: 'Okulunuz kuruldu. Okul kodunuz: {{code}}',
  },
  addChild: {
    title: 'Çocuk ekle',
    heading: "Veli PIN'ini girin",
    message: `Eklemek istediğiniz çocuğun veli kâğıdında yazan ${PIN_LENGTH} rakam.`,
    slipNameHint: 'Çocuğunuzun adını kâğıtta yazdığı gibi girin.',
    submit: 'Çocuğumu ekle',
    success: '{{name}} hesabınıza eklendi.',
  },
};
