/** The role is unknown before sign-in, so these texts use neither "sen" nor "siz". */
export const auth = {
  tagline: 'Dinle, tekrar et, ezberle.',
  fields: {
    institutionCode: 'Okul kodu',
    institutionCodeLength: 'Okul kodu {{length}} harf ve rakamdan oluşur.',
    username: 'Kullanıcı adı',
    password: 'Şifre',
  },
  signIn: {
    title: 'Hesaba giriş',
    addAccountTitle: 'Başka bir hesap ekle',
    subtitle: 'Okul kodu, okulun verdiği kâğıtta yazar.',
    submit: 'Giriş yap',
    sessionExpiredTitle: '{{name}} için oturum sona erdi',
    sessionExpiredMessage:
      'Gönderilmeyi bekleyen okuma ve mesaj varsa yeniden giriş yapınca gidecek.',
  },
};
