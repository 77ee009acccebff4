// The only module that decides what is free and what is premium.
import type {RootState} from '../store/rootReducer';
import {selectIsPremium} from './premiumSlice';

export const FREE_HISTORY_LIMIT = 20;

/** Whatever this does not list is free. */
export interface AccessRules {
  /** How many of the newest matches are visible, or null for all. */
  historyLimit: number | null;
  canViewStats: boolean;
  /** Covers the CSV file and the backup file. */
  canExport: boolean;
  canShareWithSpectators: boolean;
}

const FREE_ACCESS: AccessRules = {
  historyLimit: FREE_HISTORY_LIMIT,
  canViewStats: false,
  canExport: false,
  canShareWithSpectators: false,
};

const PREMIUM_ACCESS: AccessRules = {
  historyLimit: null,
  canViewStats: true,
  canExport: true,
  canShareWithSpectators: true,
};

export function selectAccessRules(state: RootState): AccessRules {
  return selectIsPremium(state) ? PREMIUM_ACCESS : FREE_ACCESS;
}
