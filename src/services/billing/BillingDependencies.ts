import type { BillingClient } from '../../ports/BillingClient';
import type { Clock } from '../../ports/Clock';
import type { Database } from '../../ports/Database';
import type { ErrorReporter } from '../feedback/createErrorReporter';

/** The dependencies of every part of the billing service. */
export interface BillingDependencies {
  database: Database;
  errorReporter: ErrorReporter;
  ports: { billingClient: BillingClient; clock: Clock };
}
