import {MS_PER_MINUTE} from '@wristpoint/domain';

import type {Translate} from '../../i18n/translator';
import type {ApiFailure} from '../../services/api/apiResult';

export interface FailureText {
  title: string;
  /** The next step. */
  hint: string;
}

/** Describes the failures that every request shares. The caller handles those of its route first. */
export function describeApiFailure(
  failure: ApiFailure,
  translate: Translate,
): FailureText {
  switch (failure.kind) {
    case 'unreachable':
      return {
        title: translate('account.failures.unreachableTitle'),
        hint: translate('account.failures.unreachableHint'),
      };
    case 'rate_limited':
      return {
        title: translate('account.failures.rateLimitedTitle'),
        hint: translate('account.failures.rateLimitedHint', {
          count: Math.ceil(failure.retryAfterMs / MS_PER_MINUTE),
        }),
      };
    default:
      return {
        title: translate('common.errorTitle'),
        hint: translate('account.failures.serverHint'),
      };
  }
}
