export const deletion = {
  title: 'Hesabı sil',
  warningTitle: 'Bu işlem geri alınamaz',
  warning: 'Silinenleri öğretmenin de geri getiremez. Önce ailenle ya da öğretmeninle konuş.',
  warning_adult: 'Hesabınız hemen silinir ve bütün telefonlarda kapanır.',
  removedTitle: 'Silinecekler',
  retainedTitle: 'Kalacaklar',
  passwordTitle: 'Son adım',
  passwordMessage: 'Hesabın senin olduğunu anlamamız için şifreni yaz.',
  passwordMessage_adult: 'Hesabın size ait olduğunu doğrulamak için şifrenizi yazın.',
  submit: 'Hesabı kalıcı olarak sil',
  confirmTitle: '{{name}} adlı hesap silinsin mi?',
  confirmMessage: 'Bu telefonda gönderilmeyi bekleyenler de silinir. Bu işlem geri alınamaz.',
  success: 'Hesap silindi',
  lastAdminTitle: 'Okulun tek yöneticisi sizsiniz',
  lastAdminMessage:
    'Önce başka bir yönetici ekleyip ona PIN verin. O kaydolduktan sonra hesabınızı silebilirsiniz.',
  lastAdminAction: 'Öğretmenler sayfasını aç',
  student: {
    removed: {
      account: 'Kullanıcı adın, şifren ve bildirimlerin',
      recitations: 'Ses kayıtların, notların ve ezber ilerlemen',
      journey: 'Ruh hâli kayıtların ve hedeflerin',
      rewards: 'Puanın, kumbaran, rozetlerin ve madalyaların',
    },
    retained: {
      roster:
        'Adın, numaran ve veli bilgilerin sınıf listesinde kalır. Yeni bir PIN ile sıfırdan başlayabilirsin.',
      messages: 'Mesajların öğretmeninde kalır ama adın görünmez.',
    },
  },
  parent: {
    removed: {
      account: 'Adınız, kullanıcı adınız, şifreniz ve bildirimleriniz',
      links: 'Çocuklarınızla bağlantınız',
      coStudies: '“Birlikte çalıştık” kayıtlarınız ve yalnızca onlara dayanan aile rozetleri',
    },
    retained: {
      children: 'Çocuklarınızın hesapları, okumaları ve puanları kalır.',
      messages: 'Mesajlarınız öğretmende kalır ama adınız görünmez.',
    },
  },
  teacher: {
    removed: {
      account: 'Adınız, kullanıcı adınız, şifreniz ve bildirimleriniz',
      classes: 'Sınıf atamalarınız',
      recordings: 'Uygulamada kendi sesinizle kaydettiğiniz örnek okumalar',
    },
    retained: {
      grades: 'Verdiğiniz notlar, yorumlar ve kumbara puanları adınız olmadan kalır.',
      materials: 'Planlar, materyaller ve yüklediğiniz dosyalar okulda kalır.',
      messages: 'Mesajlarınız ve duyurularınız kalır ama adınız görünmez.',
    },
  },
  admin: {
    removed: {
      account: 'Adınız, kullanıcı adınız, şifreniz ve bildirimleriniz',
      imports: 'Yüklediğiniz ama henüz aktarmadığınız liste',
    },
    retained: {
      school: "Sınıflar, öğrenciler, öğretmenler ve kayıt PIN'leri okulda kalır.",
      resets: 'Başkaları için yaptığınız şifre sıfırlamalarının kaydı adınız olmadan kalır.',
    },
  },
};
