import type { privacy as turkish } from '../tr/privacy';

export const privacy: typeof turkish = {
  title: 'Who can see what?',
  introduction:
    'Your information is kept on the server that your school uses. Other schools cannot see it. The app has no ads.',
  introduction_adult:
    'Your information is kept on the server that the school uses. Other schools cannot see it; those who run the server can reach it. The app has no ads or tracking.',
  student: {
    recitations: {
      title: 'Your recitations and grades',
      text: 'Your teachers and your family can hear the recitations you send and see your grades. What you record in the Repeat step never leaves the phone.',
    },
    mood: {
      title: 'Your mood',
      text: 'Your teachers see it. If you are sad for a few days, they are told so that they can help. Your family sees it only if your teacher turned sharing on; the screen says so when you choose. Your family never sees your note.',
    },
    rewards: {
      title: 'Your points, piggy bank and badges',
      text: 'Your teachers and your family see them, and how many minutes you practised.',
    },
    goals: { title: 'Your goals', text: 'Only you and your teachers see the goals you write.' },
    classmates: {
      title: 'Your friends',
      text: 'If you are near the top of a challenge, your classmates see your name and result. Your mentor sees your name, your class and what you have left to memorize. No friend sees your grades or your mood.',
    },
    messages: {
      title: 'Your messages',
      text: 'Only the teacher you write to reads them. Your teacher sees whether you opened their message or announcement.',
    },
    admins: {
      title: 'School admins',
      text: 'They see your name, username, number, class and parents. They do not see your recitations, mood or messages. If anyone issues a reset PIN for your password, you can see it in Settings.',
    },
  },
  parent: {
    recitations: {
      title: "Your child's progress",
      text: 'Your child, their parents and their teachers see the plan, recitations, grades, points and piggy bank. Other families do not.',
    },
    mood: {
      title: "Your child's mood",
      text: "You see it only while the teacher shares moods for the class, and only the days logged while sharing was on. You never see your child's note, goals or messages with the teacher.",
    },
    coStudies: {
      title: 'Your “We studied together” entries',
      text: 'Your child, their other parents and their teachers see them with your name.',
    },
    messages: {
      title: 'Your messages',
      text: 'Only the teacher you write to reads them; your child and the other parent cannot. The teacher sees whether you opened their message or announcement.',
    },
    admins: {
      title: 'School admins',
      text: 'They see your name, your username and whose parent you are. They see no recitations, moods or messages. If they issue a reset PIN for your password, you can see it in Settings.',
    },
  },
  teacher: {
    roster: {
      title: 'Your classes',
      text: 'You see only the students and parents of the classes assigned to you. The other teachers of those classes see the same.',
    },
    recitations: {
      title: 'Your grades and deposits',
      text: "The student, their parents and the class's other teachers see them, with your comment and your name.",
    },
    mood: {
      title: 'Moods and the radar',
      text: "Parents see moods only if sharing is on in the class settings, and never the student's note. Only the class's teachers see radar alerts.",
    },
    materials: {
      title: 'Your materials and reference audio',
      text: 'Every student, parent and teacher of the school sees materials with your name. Reference audio that you record plays with your name in every class of that grade.',
    },
    messages: {
      title: 'Your messages',
      text: "Only the person you write to reads them, and sees whether you opened theirs. The class's students, parents and teachers read announcements.",
    },
    admins: {
      title: 'School admins',
      text: 'They see your name, username and classes. They see no recitations, moods or messages. If they issue a reset PIN for your password, you can see it in Settings.',
    },
  },
  admin: {
    roster: {
      title: 'What you see',
      text: 'Classes, the student list, parents, teachers and who has registered. Other admins see the same.',
    },
    hidden: {
      title: 'What you do not see',
      text: 'Recitations, grades, moods, goals and messages are closed to admins.',
    },
    pins: {
      title: 'Registration PINs',
      text: 'The digits are shown only when they are generated. Admins are notified when a teacher or admin PIN is used.',
    },
    resets: {
      title: 'Password resets',
      text: "Every reset PIN that you issue is recorded. The account's owner sees who issued it, and when.",
    },
  },
};
