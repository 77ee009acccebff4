import {createDatabase, type Database} from '../../data/sqlite/database';
import type {AppServices} from '../../services/AppServices';
import {type BackgroundTasks, createBackgroundTasks} from './backgroundTasks';

/** The third argument of every thunk. */
export interface AppContext {
  services: AppServices;
  database: Database;
  backgroundTasks: BackgroundTasks;
}

export function createAppContext(services: AppServices): AppContext {
  return {
    services,
    database: createDatabase(() => services.openDatabase()),
    backgroundTasks: createBackgroundTasks(services.crashReporter),
  };
}
