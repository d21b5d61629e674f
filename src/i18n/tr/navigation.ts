export const navigation = {
  tabs: {
    Showcase: 'Vitrin',
    Plan: 'Ezber',
    DevelopmentRoom: 'Gelişim',
    TeacherHome: 'Sınıflar',
    ReviewQueue: 'Okumalar',
    ParentHome: 'Çocuğum',
    Institution: 'Okul',
    Teachers: 'Öğretmenler',
    Pins: "PIN'ler",
    Materials: 'Kütüphane',
    ThreadList: 'Mesajlar',
  },
};
