/**
 * Socket errors, and the SQLSTATE codes for a connection exception (08), refused
 * credentials (28), a missing database (3D), too many connections (53300), a
 * database that refuses connections (55000) and a shutdown (57).
 */
const OUTAGE_CODE_PATTERN =
  /^(E(CONN|HOST|NET|PIPE|TIMEDOUT|NOTFOUND|NOENT|AI_)|08|28|3D|53300|55000|57)/;

/** pg gives its own connection errors no code. */
const OUTAGE_MESSAGE_PATTERN =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** Whether `error` means that the database cannot be used at the moment. */
export function isDatabaseOutage(error: NodeJS.ErrnoException): boolean {
  return (
    OUTAGE_CODE_PATTERN.test(error.code ?? '') ||
    OUTAGE_MESSAGE_PATTERN.test(error.message)
  );
}
