export const rosterErrors = {
  rosterFileEmpty: 'Dosya boş. Listeyi yeniden kaydedip tekrar seçin.',
  rosterFileTooLarge:
    'Dosya {{limit}} MB sınırını aşıyor. Listeyi sınıf düzeylerine bölüp ayrı ayrı aktarın.',
  rosterUnpackedTooLarge:
    'Dosya açıldığında {{limit}} MB sınırını aşıyor. Yalnızca öğrenci listesini yeni bir dosyaya kopyalayın.',
  rosterTooManyStudents:
    'Bir dosyada en fazla {{limit, number}} öğrenci olabilir. Listeyi sınıf düzeylerine bölün.',
  rosterFileTooComplex:
    'Dosya okunamayacak kadar karmaşık. Listeyi yeni bir Excel dosyasına kopyalayın.',
  rosterFormatUnsupported:
    'Bu dosya türü okunamıyor. Listeyi PDF ya da resim yerine Excel veya CSV olarak kaydedin.',
  rosterFileDamaged: 'Dosya bozuk ya da eksik inmiş. Listeyi yeniden indirin.',
  rosterFileEncrypted: 'Dosya şifreyle korunuyor. Şifresiz kaydedip yeniden seçin.',
  rosterQuoteMalformed:
    'Bir tırnak işareti eksik ya da yanlış yerde. Satırı düzeltin ya da dosyayı Excel olarak kaydedin.',
  rosterHeaderMissing:
    'Sütun başlıkları bulunamadı. İlk satıra Öğrenci No, Adı Soyadı ve Sınıfı yazın.',
  rosterNumberColumnMissing:
    'Öğrenci numarası sütunu bulunamadı. “Öğrenci No” başlıklı bir sütun ekleyin.',
  rosterNameColumnMissing:
    'Ad sütunu bulunamadı. “Adı Soyadı” ya da ayrı “Adı” ve “Soyadı” sütunları ekleyin.',
  rosterColumnAmbiguous:
    '“{{value}}” sütunu iki kez geçiyor. Yan yana listeleri alt alta koyun ya da fazla sütunu silin.',
  rosterNumberIsRowIndex:
    '“No” sütunu sıra numarası gibi görünüyor. Okul numaralarının sütununa “Öğrenci No” başlığını verin.',
  rosterClassMissing:
    'Öğrencilerin sınıfı okunamadı. 5/A biçiminde bir “Sınıfı” sütunu ekleyin; OneRoster paketine şubeleri de katın.',
  rosterClassIsDate:
    'Excel sınıf adını tarihe çevirmiş (“{{value}}”). Sütunu metin olarak biçimlendirip 5/A biçiminde yeniden yazın.',
  rosterClassConflict:
    'Sayfanın adı ile başlığı (“{{value}}”) farklı sınıfları gösteriyor. Yanlış olanı düzeltin.',
  rosterCountMismatch:
    "Listenin altında {{expected}} öğrenci yazıyor ama {{actual}} satır var. Raporu e-Okul'dan yeniden indirin.",
  rosterFooterMissing:
    "Son sınıfın toplam satırı yok; rapor yarım kalmış. e-Okul'dan yeniden indirin.",
  rosterNoStudents:
    'Dosyada numarası ve adı olan bir 1–12. sınıf öğrencisi yok. Doğru dosyayı seçtiğinizi kontrol edin.',
  rosterZipEntryMissing:
    'Pakette {{value}} dosyası yok. OneRoster paketini eksiksiz olarak yeniden indirin.',
  rosterZipColumnMissing:
    '{{sheet}} dosyasında {{value}} sütunu yok. Paketi OneRoster 1.1 ya da 1.2 biçiminde indirin.',
  rosterDeltaUnsupported: 'Bu paket yalnızca değişiklikleri içeriyor. Tam listeyi (bulk) indirin.',
  rosterPreviewOutdated:
    'Okulun kayıtları bu arada değişti; hiçbir şey aktarılmadı. Yenilenen önizlemeyi gözden geçirin.',
  k12UrlNotAllowed:
    'Bu adrese izin verilmiyor. Adresleri kontrol edin ya da Rahle sunucunuzu işleten kişiden izin vermesini isteyin.',
  k12SecretRequired: 'Adres değiştiği için gizli anahtarı yeniden girin.',
  k12NotConnected: 'K12 bağlantısı yok. Önce bağlantı bilgilerini girin.',
};
