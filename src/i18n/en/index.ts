import { admin } from './admin';
import { auth } from './auth';
import { challenges } from './challenges';
import { classroom } from './classroom';
import { common } from './common';
import { errors } from './errors';
import { feedback } from './feedback';
import { journey } from './journey';
import { materials } from './materials';
import { messages } from './messages';
import { navigation } from './navigation';
import { notifications } from './notifications';
import { parent } from './parent';
import { pins } from './pins';
import { plan } from './plan';
import { practice } from './practice';
import { radar } from './radar';
import { review } from './review';
import { roster } from './roster';
import { settings } from './settings';

export const en = {
  admin,
  auth,
  challenges,
  classroom,
  common,
  errors,
  feedback,
  journey,
  materials,
  messages,
  navigation,
  notifications,
  parent,
  pins,
  plan,
  practice,
  radar,
  review,
  roster,
  settings,
};
