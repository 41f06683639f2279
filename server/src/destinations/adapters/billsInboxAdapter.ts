import type {Database} from '../../db/database.ts';
import {getReadableName} from '../../exports/originalsExport.ts';
import {ProblemError} from '../../http/problems.ts';
import {consumeRateLimit, type RateLimit} from '../../http/rateLimit.ts';
import {MailDeliveryError} from '../../mail/mailer.ts';
import {DestinationError, type DestinationErrorCode} from '../destinationErrors.ts';
import {selectInvoiceValues, type DestinationAdapter} from './destinationAdapter.ts';
import {readDocumentPdf} from './documentFile.ts';

/** Users choose the recipient, so the operator's sender must not be available without bound. */
export const BILLS_MAIL_LIMIT: RateLimit = {
  name: 'bills-mail',
  requestCount: 200,
  windowSeconds: 3600,
};

interface SmtpFailure extends NodeJS.ErrnoException {
  command?: string;
  responseCode?: number;
}

/** Without a reply from an established session, the server may have accepted the message. */
function getErrorCode(error: MailDeliveryError): DestinationErrorCode {
  const {command, responseCode, code = '', syscall, message} = error.cause as SmtpFailure;
  if (error.isRecipientRejected) {
    return 'recipient_rejected';
  }
  if (responseCode) {
    return command === 'DATA' && responseCode >= 500 ? 'rejected' : 'unavailable';
  }
  const isBeforeSession =
    syscall === 'connect' ||
    ['EDNS', 'ETLS', 'EAUTH'].includes(code) ||
    /^(Connection timeout|Greeting never received)/.test(message);
  return isBeforeSession ? 'unavailable' : 'delivery_unconfirmed';
}

async function consumeMailLimit(database: Database, workspaceId: string): Promise<void> {
  try {
    await consumeRateLimit(database, BILLS_MAIL_LIMIT, workspaceId);
  } catch (error) {
    throw error instanceof ProblemError
      ? new DestinationError('rate_limited', error.message, {cause: error})
      : error;
  }
}

/** Mail cannot be looked up afterwards, so only a person may repeat an unconfirmed delivery. */
export const billsInboxAdapter: DestinationAdapter = {
  canUpdate: false,
  batchSize: 1,
  selectSentValues: selectInvoiceValues,
  async sendDocuments(context, destination, [{document, record, saveCheckpoint}]) {
    if (record.checkpoint !== null) {
      throw new DestinationError('delivery_unconfirmed', 'an earlier attempt was interrupted');
    }
    await consumeMailLimit(context.database, destination.workspaceId);
    const {content, mime} = await readDocumentPdf(context, document);
    const name = getReadableName(document);
    await saveCheckpoint({isSubmitted: true});
    try {
      await context.mailer.sendMail({
        to: destination.address,
        subject: name,
        text: 'The attached document was sent from Slipstack.',
        attachments: [{filename: `${name}.pdf`, content, contentType: mime}],
      });
    } catch (error) {
      const code =
        error instanceof MailDeliveryError ? getErrorCode(error) : 'delivery_unconfirmed';
      if (code !== 'delivery_unconfirmed') {
        await saveCheckpoint(null);
      }
      throw new DestinationError(code, 'SMTP submission failed', {cause: error});
    }
    return `${name}.pdf`;
  },
};
