import activities from './activities.json';
import adherence from './adherence.json';
import backup from './backup.json';
import calendar from './calendar.json';
import common from './common.json';
import health from './health.json';
import healthStore from './healthStore.json';
import intake from './intake.json';
import kinks from './kinks.json';
import onboarding from './onboarding.json';
import partners from './partners.json';
import photos from './photos.json';
import places from './places.json';
import privacy from './privacy.json';
import profile from './profile.json';
import reminders from './reminders.json';
import settings from './settings.json';
import setup from './setup.json';
import status from './status.json';
import surfaces from './surfaces.json';
import today from './today.json';
import warnings from './warnings.json';

export const en = {
  activities,
  adherence,
  backup,
  calendar,
  common,
  health,
  healthStore,
  intake,
  kinks,
  onboarding,
  partners,
  photos,
  places,
  privacy,
  profile,
  reminders,
  settings,
  setup,
  status,
  surfaces,
  today,
  warnings,
};
