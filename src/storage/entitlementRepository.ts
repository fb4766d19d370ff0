import { PRO_PRODUCT_ID } from '../ports/BillingClient';
import type { Database } from '../ports/Database';

export interface Entitlement {
  transactionId: string;
  verifiedAt: number;
  source: 'purchase' | 'restore';
}

export function hasProEntitlement(database: Database): boolean {
  return database.getRows('SELECT id FROM Entitlement WHERE isPro = 1').length > 0;
}

export function writeEntitlement(database: Database, entitlement: Entitlement): void {
  database.run(
    'REPLACE INTO Entitlement (id, isPro, productId, transactionId, verifiedAt, source) VALUES (1, 1, ?, ?, ?, ?)',
    [PRO_PRODUCT_ID, entitlement.transactionId, entitlement.verifiedAt, entitlement.source],
  );
}

export function deleteEntitlement(database: Database): void {
  database.run('DELETE FROM Entitlement');
}
