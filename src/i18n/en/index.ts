import { achievements } from './achievements';
import { assistant, assistantErrors } from './assistant';
import { auth } from './auth';
import { children } from './children';
import { common, dateRanges, photos, regions, stages, subjects, tabs } from './common';
import { community, communityErrors } from './community';
import { commonErrors } from './errors';
import { library, libraryErrors } from './library';
import { messages, messagesErrors } from './messages';
import { notifications } from './notifications';
import { pdfExport, pdfExportErrors } from './pdfExport';
import { plan, planErrors } from './plan';
import { records } from './records';
import { settings, settingsErrors } from './settings';
import { staff, staffErrors } from './staff';
import { support, supportErrors } from './support';
import { sync } from './sync';
import { villas, villasErrors } from './villas';

export const en = {
  achievements,
  assistant,
  auth,
  children,
  common,
  community,
  dateRanges,
  library,
  messages,
  notifications,
  pdfExport,
  photos,
  plan,
  records,
  regions,
  settings,
  staff,
  stages,
  subjects,
  support,
  sync,
  tabs,
  villas,
  errors: {
    ...commonErrors,
    ...assistantErrors,
    ...communityErrors,
    ...libraryErrors,
    ...messagesErrors,
    ...pdfExportErrors,
    ...planErrors,
    ...settingsErrors,
    ...staffErrors,
    ...supportErrors,
    ...villasErrors,
  },
};
