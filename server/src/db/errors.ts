import {DrizzleQueryError} from 'drizzle-orm';
import pg from 'pg';

/** Connection exception, insufficient resources, operator intervention, rollback, failover. */
const TRANSIENT_SQL_STATE = /^(08|53|57|40|55000|55P03|25006|25P03)/;
/** Text, numbers or dates that the column type cannot represent. */
const INVALID_VALUE_SQL_STATE = /^22(001|003|007|008|021|P05)$/;
const SOCKET_ERROR_CODE = /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND|AI_AGAIN)$/;
/** node-postgres gives these errors no code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|timeout expired|Query read timeout|Client has encountered a connection error)/;

function getDriverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function getSqlState(error: unknown): string | undefined {
  const driverError = getDriverError(error);
  return driverError instanceof pg.DatabaseError ? driverError.code : undefined;
}

export function isInvalidValueError(error: unknown): boolean {
  return INVALID_VALUE_SQL_STATE.test(getSqlState(error) ?? '');
}

/** True when the same statement can succeed later: an outage, a full pool or a deadlock. */
export function isTransientDatabaseError(error: unknown): boolean {
  const driverError = getDriverError(error);
  if (!(driverError instanceof Error)) {
    return false;
  }
  const code = 'code' in driverError ? String(driverError.code) : '';
  return driverError instanceof pg.DatabaseError
    ? TRANSIENT_SQL_STATE.test(code)
    : SOCKET_ERROR_CODE.test(code) || CONNECTION_ERROR_MESSAGE.test(driverError.message);
}
