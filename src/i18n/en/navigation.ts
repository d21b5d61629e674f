import type { navigation as turkish } from '../tr/navigation';

export const navigation: typeof turkish = {
  tabs: {
    Showcase: 'Showcase',
    Plan: 'Memorize',
    DevelopmentRoom: 'Growth',
    TeacherHome: 'Classes',
    ReviewQueue: 'Recitations',
    ParentHome: 'My child',
    Institution: 'School',
    Teachers: 'Teachers',
    Pins: 'PINs',
    Materials: 'Library',
    ThreadList: 'Messages',
  },
};
