export const privacy = {
  title: 'Kim neyi görür?',
  introduction:
    'Bilgilerin, okulunun kullandığı sunucuda durur. Başka okullar onları göremez. Uygulamada reklam yoktur.',
  introduction_adult:
    'Bilgileriniz okulun kullandığı sunucuda durur. Başka okullar göremez; sunucuyu işletenler erişebilir. Uygulamada reklam ve izleme yoktur.',
  student: {
    recitations: {
      title: 'Okumaların ve notların',
      text: 'Gönderdiğin okumaları öğretmenlerin ve ailen dinler, notlarını görür. “Tekrar et” adımındaki kayıtların telefondan çıkmaz.',
    },
    mood: {
      title: 'Ruh hâlin',
      text: 'Öğretmenlerin görür. Birkaç gün üzgünsen, seninle ilgilensinler diye onlara haber verilir. Ailen yalnızca öğretmenin paylaşımı açtıysa görür; bu, seçerken ekranda yazar. Yazdığın notu ailen hiç görmez.',
    },
    rewards: {
      title: 'Puanın, kumbaran ve rozetlerin',
      text: 'Öğretmenlerin ve ailen görür. Kaç dakika çalıştığını da görürler.',
    },
    goals: {
      title: 'Hedeflerin',
      text: 'Yazdığın hedefleri yalnızca sen ve öğretmenlerin görürsünüz.',
    },
    classmates: {
      title: 'Arkadaşların',
      text: 'Bir yarışmada üst sıralardaysan sınıf arkadaşların senin adını ve sonucunu görür. Rehber arkadaşın senin adını, sınıfını ve sıradaki ezberlerini görür. Notlarını ve ruh hâlini hiçbir arkadaşın görmez.',
    },
    messages: {
      title: 'Mesajların',
      text: 'Yalnızca yazıştığın öğretmen okur. Öğretmenin, mesajını ve duyurusunu açıp açmadığını görür.',
    },
    admins: {
      title: 'Okul yönetimi',
      text: "Adını, kullanıcı adını, numaranı, sınıfını ve velilerini görür. Okumalarını, ruh hâlini ve mesajlarını görmez. Şifren için sıfırlama PIN'i verilirse bunu Ayarlar'da görürsün.",
    },
  },
  parent: {
    recitations: {
      title: 'Çocuğunuzun gelişimi',
      text: 'Planını, okumalarını, notlarını, puanını ve kumbarasını kendisi, velileri ve öğretmenleri görür. Başka veliler görmez.',
    },
    mood: {
      title: 'Çocuğunuzun ruh hâli',
      text: 'Yalnızca öğretmen sınıf için paylaşımı açtıysa, paylaşım açıkken girilen günleri görürsünüz. Çocuğunuzun yazdığı notu, hedeflerini ve öğretmeniyle yazışmasını görmezsiniz.',
    },
    coStudies: {
      title: '“Birlikte çalıştık” kayıtlarınız',
      text: 'Çocuğunuz, diğer velileri ve öğretmenleri adınızla birlikte görür.',
    },
    messages: {
      title: 'Mesajlarınız',
      text: 'Yalnızca yazıştığınız öğretmen okur; çocuğunuz ve diğer veli okuyamaz. Öğretmen, mesajını ve duyurusunu açıp açmadığınızı görür.',
    },
    admins: {
      title: 'Okul yönetimi',
      text: "Adınızı, kullanıcı adınızı ve kimin velisi olduğunuzu görür. Okumaları, ruh hâlini ve mesajları görmez. Şifreniz için sıfırlama PIN'i verirse bunu Ayarlar'da görürsünüz.",
    },
  },
  teacher: {
    roster: {
      title: 'Sınıflarınız',
      text: 'Yalnızca size atanan sınıfların öğrencilerini ve velilerini görürsünüz. O sınıfların diğer öğretmenleri de aynı bilgileri görür.',
    },
    recitations: {
      title: 'Notlarınız ve kumbara puanlarınız',
      text: 'Öğrenci, velileri ve sınıfın diğer öğretmenleri bunları yorumunuz ve adınızla birlikte görür.',
    },
    mood: {
      title: 'Ruh hâli ve Radar',
      text: 'Veliler ruh hâlini yalnızca sınıf ayarlarında paylaşım açıksa görür, öğrencinin yazdığı notu hiç görmez. Radar uyarılarını yalnızca sınıfın öğretmenleri görür.',
    },
    materials: {
      title: 'Materyalleriniz ve örnek okumalarınız',
      text: 'Materyalleri okulun bütün öğrencileri, velileri ve öğretmenleri adınızla görür. Kaydettiğiniz örnek okuma, o sınıf düzeyinin bütün şubelerinde adınızla dinlenir.',
    },
    messages: {
      title: 'Mesajlarınız',
      text: 'Yalnızca yazıştığınız kişi okur ve kendi mesajını açıp açmadığınızı görür. Duyuruları sınıfın öğrencileri, velileri ve öğretmenleri okur.',
    },
    admins: {
      title: 'Okul yönetimi',
      text: "Adınızı, kullanıcı adınızı ve sınıflarınızı görür. Okumaları, ruh hâlini ve mesajları görmez. Şifreniz için sıfırlama PIN'i verirse bunu Ayarlar'da görürsünüz.",
    },
  },
  admin: {
    roster: {
      title: 'Gördükleriniz',
      text: 'Sınıfları, öğrenci listesini, velileri, öğretmenleri ve kimin kaydolduğunu görürsünüz. Diğer yöneticiler de aynı bilgileri görür.',
    },
    hidden: {
      title: 'Görmedikleriniz',
      text: 'Okumalar, notlar, ruh hâli, hedefler ve mesajlar yöneticilere kapalıdır.',
    },
    pins: {
      title: "Kayıt PIN'leri",
      text: "Rakamlar yalnızca oluşturulduğu anda görünür. Bir öğretmen ya da yönetici PIN'i kullanılınca yöneticilere bildirim gider.",
    },
    resets: {
      title: 'Şifre sıfırlamaları',
      text: "Verdiğiniz her sıfırlama PIN'i kaydedilir. Hesabın sahibi, kimin ne zaman verdiğini görür.",
    },
  },
};
