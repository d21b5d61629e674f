export const roster = {
  file: {
    title: 'Dosyadan aktar',
    introTitle: 'Sınıf listenizi seçin',
    introMessage: 'Önce neyin değişeceğini görürsünüz. Siz onaylamadan hiçbir şey değişmez.',
    formatsTitle: 'Kullanabileceğiniz dosyalar',
    eOkul: 'e-Okul sınıf listesi',
    eOkulHint: 'Sınıf Listesi raporunu Excel olarak kaydedin.',
    spreadsheet: 'Excel ya da CSV',
    spreadsheetHint: 'Öğrenci No, Adı Soyadı ve Sınıfı sütunları yeterli.',
    oneRoster: 'OneRoster paketi',
    oneRosterHint: 'K12 sisteminizden alınan .zip dosyası.',
    promotionHint:
      'Yeni yılın listesini aktardığınızda öğrenciler ilerlemeleriyle birlikte üst sınıfa geçer.',
    pick: 'Dosya seç',
    uploading: 'Yükleniyor',
    reading: 'Liste okunuyor',
    failedTitle: 'Aktarılamadı, hiçbir şey değişmedi',
    row: '{{row}}. satır',
  },
  preview: {
    title: 'Önizleme',
    resultTitle: 'Sonuç',
    file: {
      apply: 'Listeyi aktar',
      applied: 'Liste aktarıldı',
    },
    k12: {
      apply: 'Kararları uygula',
      applied: 'Kararlar uygulandı',
    },
    unchangedTitle: 'Her şey güncel',
    unchangedMessage_one: 'Listedeki {{count}} öğrenci zaten aynı bilgilerle kayıtlı.',
    unchangedMessage_other: 'Listedeki {{count}} öğrenci zaten aynı bilgilerle kayıtlı.',
    nextStep: "Şimdi öğretmenleri atayıp yeni öğrencilerin PIN'lerini hazırlayabilirsiniz.",
    progressKept: 'Öğrencilerin hesapları ve ilerlemeleri korundu.',
    deactivated_one: '{{count}} öğrenci pasife alındı.',
    deactivated_other: '{{count}} öğrenci pasife alındı.',
  },
  counts: {
    total: 'Listede',
    addedStudents: 'Yeni öğrenci',
    addedClasses: 'Yeni sınıf',
    toUpdate: 'Güncellenecek',
    updated: 'Güncellenen',
  },
  sections: {
    conflict: {
      label: 'Çakışan',
      description:
        'Bu numaralar başka bir adla ya da çok farklı bir sınıf düzeyinde kayıtlı. Siz “Aynı öğrenci” demedikçe yeni öğrenci olarak eklenirler.',
    },
    namesake: {
      label: 'Aynı adlı',
      description:
        'Bu öğrenciler yeni bir numara almış olabilir. “Aynı öğrenci” derseniz hesapları ve ilerlemeleri yeni sınıflarına taşınır.',
    },
    missing: {
      label: 'Listede yok',
      description:
        'Okuldan ayrılanları işaretleyin; pasife alınırlar, ilerlemeleri silinmez. Çakışan ya da satırı atlanan öğrenciler de burada görünebilir.',
    },
    new: {
      label: 'Yeni',
      description: 'Bu öğrenciler okula eklenecek.',
    },
    moved: {
      label: 'Sınıfı değişen',
      description: 'Bu öğrenciler ilerlemeleriyle birlikte yeni sınıflarına geçecek.',
    },
    changed: {
      label: 'Bilgisi değişen',
      description: 'Bu öğrencilerin bilgileri listedeki gibi güncellenecek.',
    },
    returning: {
      label: 'Geri dönen',
      description: 'Pasif olan bu öğrenciler listede var; yeniden aktif olacaklar.',
    },
    classes: {
      label: 'Sınıflar',
      description: 'Bu sınıflar oluşturulacak ya da güncellenecek.',
    },
    skipped: {
      label: 'Atlanan',
      description:
        'Bu kayıtlar aktarılmaz. Kaynağında düzeltip yeniden aktarabilir ya da öğrenciyi elle ekleyebilirsiniz.',
    },
  },
  pair: {
    incoming: 'Listede',
    stored: "Rahle'de",
    newStudent: 'Yeni öğrenci',
    sameStudent: 'Aynı öğrenci',
    allSameStudent: 'Hepsi aynı öğrenci',
  },
  rows: {
    previously: 'Önceki: {{previousText}}',
    linked: 'K12 kaydıyla eşleştirilecek',
    newClass: 'Yeni sınıf',
    unnamed: 'Okunamayan kayıt',
  },
  confirm: {
    title: 'Kararlarınız uygulansın mı?',
    merged_one: '{{count}} öğrencinin hesabı listedeki ad, numara ve sınıfla güncellenecek.',
    merged_other: '{{count}} öğrencinin hesabı listedeki ad, numara ve sınıfla güncellenecek.',
    distinct_one: 'Numarası ya da adı çakışan {{count}} kişi yeni öğrenci olarak eklenecek.',
    distinct_other: 'Numarası ya da adı çakışan {{count}} kişi yeni öğrenci olarak eklenecek.',
    deactivated_one: 'İşaretlediğiniz {{count}} öğrenci pasife alınacak.',
    deactivated_other: 'İşaretlediğiniz {{count}} öğrenci pasife alınacak.',
    keptActive_one: 'Listede olmayan {{count}} öğrenci aktif kalacak.',
    keptActive_other: 'Listede olmayan {{count}} öğrenci aktif kalacak.',
    mergedStayActive: '“Aynı öğrenci” dedikleriniz aktif kalır.',
  },
  skipReasons: {
    missingName: 'Adı ya da soyadı boş. Eksik hücreyi doldurun.',
    invalidName: 'Ad okunamıyor, çok uzun ya da Türkçe harfleri bozulmuş. Adı yeniden yazın.',
    missingStudentNumber: 'Öğrenci numarası boş. Numarayı yazın.',
    invalidStudentNumber:
      'Öğrenci numarası okunamıyor. Sütunu metin olarak biçimlendirip numarayı yeniden yazın.',
    duplicateStudentNumber:
      'Bu numara birden çok öğrenciye verilmiş. Her birine ayrı numara yazın.',
    duplicateRow: 'Aynı öğrenci iki kez yazılmış. İlk satır alınır; bir şey yapmanız gerekmez.',
    missingClass: 'Sınıfı belirtilmemiş. Sınıfını ve şubesini yazın.',
    invalidClass: 'Sınıfı okunamıyor ya da çelişkili. 5/A biçiminde yazın.',
    multipleClasses: 'Birden çok şubeye kayıtlı. K12 sisteminde tek şubede bırakın.',
    unsupportedGrade:
      'Rahle yalnızca 1–12. sınıfları alır. Gerekiyorsa öğrenciyi bu sınıflardan birine elle ekleyin.',
    inactive: 'K12 sisteminde silinmiş ya da pasif. Okula devam ediyorsa orada aktif yapın.',
    aboveHeader: 'Satır, sütun başlıklarının üstünde. Başlıkların altına taşıyın.',
    extraCells:
      'Satırda başlıktakinden fazla hücre var. Fazla virgülü ya da noktalı virgülü silin.',
    unreadSheet:
      'Bu sayfa gizli ya da başlık satırı yok. Öğrenci içeriyorsa görünür yapıp başlık ekleyin.',
  },
  k12: {
    title: 'K12 eşitlemesi',
    screenTitle: 'K12 sistemi',
    emptyTitle: 'K12 sisteminizi bağlayın',
    emptyMessage:
      'Sınıflar ve öğrenciler tek dokunuşla güncellensin. OneRoster bağlantı bilgilerini K12 sağlayıcınızdan isteyin.',
    connect: 'Bağlantı bilgilerini gir',
    notConnectedHint: 'Okul sisteminizi bağlayın',
    neverSynced: 'Henüz eşitlenmedi',
    lastSync: 'Son eşitleme {{time}}',
    statuses: {
      notConnected: 'Bağlı değil',
      notStarted: 'Hazır',
      running: 'Sürüyor',
      succeeded: 'Başarılı',
      failed: 'Başarısız',
    },
    decisionCount_one: '{{count}} karar',
    decisionCount_other: '{{count}} karar',
    syncNow: 'Şimdi eşitle',
    runningMessage:
      'Liste K12 sisteminden alınıyor. Birkaç dakika sürebilir; bu ekrandan çıkabilirsiniz.',
    failedTitle: 'Eşitlenemedi, hiçbir şey değişmedi',
    reviewTitle_one: '{{count}} kayıt kararınızı bekliyor',
    reviewTitle_other: '{{count}} kayıt kararınızı bekliyor',
    reviewMessage: 'Çakışan, listede olmayan ve pasif öğrenciler siz karar verene kadar değişmez.',
    skippedTitle_one: '{{count}} kayıt atlandı',
    skippedTitle_other: '{{count}} kayıt atlandı',
    review: 'İncele',
    disconnect: 'Bağlantıyı kaldır',
    disconnectTitle: 'K12 bağlantısı kaldırılsın mı?',
    disconnectMessage: 'Adresler ve gizli anahtar silinir. Sınıflar ve öğrenciler kalır.',
    disconnected: 'K12 bağlantısı kaldırıldı',
    form: {
      title: 'Bağlantı bilgileri',
      baseUrl: 'OneRoster adresi',
      baseUrlHint: 'Genellikle /ims/oneroster/v1p1 ile biter.',
      tokenUrl: 'Token adresi',
      clientId: 'İstemci kimliği',
      clientSecret: 'Gizli anahtar',
      secretHint: 'Şifrelenerek saklanır. Adres değişirse yeniden istenir.',
      keepSecretHint: 'Kayıtlı anahtarı kullanmak için boş bırakın.',
      httpsRequired: 'Adres https:// ile başlamalı ve boşluk içermemeli.',
      submit: 'Kaydet ve eşitle',
    },
    failures: {
      k12UrlNotAllowed:
        'Bu adrese artık izin verilmiyor. Rahle sunucunuzu işleten kişiden adrese izin vermesini isteyin.',
      k12Unreachable:
        'K12 sistemine ulaşılamadı. Adresi kontrol edin ya da daha sonra yeniden deneyin.',
      k12Timeout: 'K12 sistemi zamanında yanıt vermedi. Daha sonra yeniden deneyin.',
      k12Unauthorized:
        'K12 sistemi giriş bilgilerini kabul etmedi. İstemci kimliğini ve gizli anahtarı kontrol edin.',
      k12RateLimited: 'K12 sistemi şu an çok yoğun. Birkaç dakika sonra yeniden deneyin.',
      k12ServerError:
        'K12 sistemi hata verdi. Yeniden deneyin; sürerse K12 sağlayıcınıza bildirin.',
      k12InvalidResponse:
        'K12 sisteminin yanıtı anlaşılamadı. OneRoster ve token adreslerini kontrol edin.',
      k12RosterTooLarge:
        'Liste çok büyük; en fazla 20.000 öğrenci alınabilir. Sağlayıcınızdan yalnızca okulunuzu kapsayan bir bağlantı isteyin.',
      k12RosterEmpty:
        'K12 sisteminde 1–12. sınıfların şubelerine kayıtlı aktif öğrenci bulunamadı. Şube kayıtlarını kontrol edin.',
      k12SecretUnreadable:
        'Kayıtlı gizli anahtar okunamıyor. Bağlantı bilgilerinden yeniden girin.',
      k12Interrupted: 'Eşitleme yarıda kesildi. Yeniden deneyin.',
    },
  },
};
