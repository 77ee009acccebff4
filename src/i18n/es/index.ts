import {account} from './account';
import {backup} from './backup';
import {bigScore} from './bigScore';
import {common} from './common';
import {csvExport} from './csvExport';
import {follow} from './follow';
import {format} from './format';
import {history} from './history';
import {live} from './live';
import {matchDetail} from './matchDetail';
import {newMatch} from './newMatch';
import {pairing} from './pairing';
import {phoneScoring} from './phoneScoring';
import {premium} from './premium';
import {score} from './score';
import {settings} from './settings';
import {sharing} from './sharing';
import {spokenScore} from './spokenScore';
import {startup} from './startup';
import {stats} from './stats';
import {widget} from './widget';

export const es = {
  account,
  backup,
  bigScore,
  common,
  csvExport,
  follow,
  format,
  history,
  live,
  matchDetail,
  newMatch,
  pairing,
  phoneScoring,
  premium,
  score,
  settings,
  sharing,
  spokenScore,
  startup,
  stats,
  widget,
};
