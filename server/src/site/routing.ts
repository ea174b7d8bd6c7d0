import type { Routing } from 'express-zod-api';
import * as account from '../controllers/account';
import * as auth from '../controllers/auth';
import { getDrivers } from '../controllers/driver-search';
import { getRankingFilters, getRankings } from '../controllers/rankings';
import * as rulings from '../controllers/driver-rulings';
import { getBackup, postRestore } from '../controllers/backup';
import { getHealth, getServer } from '../controllers/server';
import { getRevision } from '../controllers/revision';
import { getNotebook, postNotebookSync } from '../controllers/notebook';
import { getClassIndex, postClassIndex } from '../controllers/class-index';
import * as contests from '../controllers/contests';
import { deleteRival, getRivals, postRival } from '../controllers/rivals';
import { getEntryList, getOverall } from '../controllers/entrants';
import {
  getEvent,
  getEventFilters,
  getOwnEvent,
  listEvents,
  listOwnEvents,
} from '../controllers/events';
import * as eventEdits from '../controllers/event-edits';
import * as batches from '../controllers/import-batches';
import * as operators from '../controllers/operators';
import { getOriginal, getOriginals, postReread } from '../controllers/originals';
import { postEventFile, postPublish } from '../controllers/imports';
import * as resultEdits from '../controllers/result-edits';
import { getComparison, getProfile } from '../controllers/profiles';
import * as reports from '../controllers/reports';
import { getRatingRecord } from '../controllers/rating-record';
import { getEventResults, getResult } from '../controllers/results';

/** Every route, under /api. A fixed path goes above a sibling with a parameter. */
export const routing: Routing = {
  // The server
  'get /health': getHealth,
  'get /server': getServer,
  'get /revision': getRevision,

  // Accounts
  'post /auth/signup': auth.postSignUp,
  'post /auth/login': auth.postLogIn,
  'post /auth/magic-link': auth.postMagicLink,
  'post /auth/magic-link/redeem': auth.postRedeemLink,
  'post /auth/logout': auth.postLogOut,
  'post /auth/account-status': account.postAccountStatus,
  'get /me': account.getMe,
  'patch /me': account.patchMe,
  'put /me/driver': account.putMyDriver,
  'put /me/password': auth.putPassword,
  'get /me/data': account.getMyData,
  'delete /account': account.deleteMyAccount,

  // Drivers and rankings
  'get /drivers': getDrivers,
  'get /rankings': getRankings,
  'get /rankings/filters': getRankingFilters,

  // Profiles
  'get /drivers/:id': getProfile,
  'get /drivers/:id/compare/:otherId': getComparison,

  // Events
  'get /events': listEvents,
  'get /events/filters': getEventFilters,
  'get /events/:id': getEvent,
  'get /events/:id/results': getEventResults,
  'get /events/:id/overall': getOverall,
  'get /events/:id/entry-list': getEntryList,
  'get /results/:id': getResult,
  'get /ratings/record': getRatingRecord,
  'get /class-index': getClassIndex,

  // Rivals and contests
  'get /me/rivals': getRivals,
  'post /me/rivals': postRival,
  'delete /me/rivals': deleteRival,
  'get /contests': contests.getContests,
  'get /contests/:id': contests.getContest,
  'put /contests/:id/picks/:classCode': contests.putPick,

  // Notebook
  'get /me/notebook': getNotebook,
  'post /me/notebook/sync': postNotebookSync,

  // Drivers' reports
  'get /me/reports': reports.getMyReports,
  'post /me/reports': reports.postReport,
  'get /operator/reports': reports.getReports,
  'post /operator/reports/:id/ruling': reports.postReportRuling,

  // Operator: results
  'post /operator/events': postEventFile,
  'post /operator/imports': batches.postImport,
  'get /operator/imports/:id': batches.getImport,
  'delete /operator/imports/:id': batches.deleteImport,
  'post /operator/imports/:id/files': batches.postImportFile,
  'post /operator/imports/:id/plan': batches.postPlan,
  'get /operator/imports/:id/results': batches.getPreview,
  'post /operator/imports/:id/publish': batches.postImportPublish,
  'get /operator/originals': getOriginals,
  'get /operator/originals/:id': getOriginal,
  'post /operator/events/:id/reread': postReread,
  'post /operator/publish': postPublish,
  'post /operator/class-index': postClassIndex,

  // Operator: corrections
  'get /operator/events': listOwnEvents,
  'get /operator/events/deleted': eventEdits.getDeletedEvents,
  'get /operator/events/:id': getOwnEvent,
  'patch /operator/events/:id': eventEdits.patchEvent,
  'delete /operator/events/:id': eventEdits.removeEvent,
  'post /operator/events/:id/restore': eventEdits.postEventRestore,
  'post /operator/events/:id/results': resultEdits.postResult,
  'patch /operator/results/:id': resultEdits.patchResult,
  'delete /operator/results/:id': resultEdits.deleteResult,
  'get /operator/edits': resultEdits.getEdits,
  'delete /operator/edits/:id': resultEdits.deleteEdit,

  // Operator: drivers
  'get /operator/drivers': rulings.getDossiers,
  'get /operator/drivers/doubtful': rulings.getDoubtfulPairs,
  'get /operator/drivers/:id': rulings.getDossier,
  'get /operator/rulings': rulings.getRulings,
  'post /operator/rulings': rulings.postRuling,
  'delete /operator/rulings/:id': rulings.deleteRuling,

  // Operator: contests
  'get /operator/contests': contests.getOwnContests,
  'get /operator/contests/deleted': contests.getDeletedContests,
  'post /operator/contests': contests.postContest,
  'patch /operator/contests/:id': contests.patchContest,
  'delete /operator/contests/:id': contests.removeContest,
  'post /operator/contests/:id/restore': contests.postContestRestore,

  // Operator: who gets in
  'post /auth/invitation/redeem': operators.postRedeemInvitation,
  'get /operator/me': operators.getMe,
  'post /operator/me/invitations': operators.postMyInvitation,
  'delete /operator/me/token': operators.deleteMyToken,
  'get /operator/operators': operators.getOperators,
  'post /operator/operators': operators.postOperator,
  'post /operator/operators/:id/invitations': operators.postInvitation,
  'delete /operator/operators/:id': operators.deleteOperator,
  'get /operator/changes': operators.getChanges,

  // Operator: accounts
  'post /operator/sign-in-links': auth.postSignInLink,

  // Operator: backups
  'get /operator/backup': getBackup,
  'post /operator/restore': postRestore,
};
