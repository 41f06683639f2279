import {randomUUID} from 'node:crypto';
import {Router, type ErrorRequestHandler, type RequestHandler} from 'express';
import multer from 'multer';
import {html} from '../../src/web/html.ts';
import {
  createErpnextRecords,
  validateInvoice,
  ValidationError,
  type ErpnextRecords,
  type FrappeRecord,
  type PurchaseInvoice,
} from './erpnextRecords.ts';
import {createFrappeOauth, type FrappeOauth} from './frappeOauth.ts';
import {renderPeerPage, startHttpPeer, type HttpPeer} from './httpPeer.ts';

const DEFAULT_PAGE_LENGTH = 20;

type Filter = [fieldName: string, operator: string, value: string | number];

export interface ErpnextPeer extends HttpPeer, FrappeOauth {
  records: ErpnextRecords;
}

function matchesFilter(record: FrappeRecord, [fieldName, operator, value]: Filter): boolean {
  const text = String(record[fieldName]).toLowerCase();
  const operand = String(value).toLowerCase();
  if (operator === 'like') {
    return text.includes(operand.replaceAll('%', ''));
  }
  return operator === '<' ? Number(text) < Number(operand) : text === operand;
}

/** Follows frappe/api/v1.py and `upload_file` of frappe/handler.py. */
function createResourceApi(records: ErpnextRecords): RequestHandler {
  function prepareRecord(doctype: string, record: FrappeRecord): FrappeRecord {
    const derivedFields = doctype === 'Purchase Invoice' && {
      grand_total: validateInvoice(records, record as PurchaseInvoice),
    };
    return {docstatus: 0, ...record, ...derivedFields, modified: randomUUID()};
  }

  return Router()
    .get('/resource/:doctype', (request, response) => {
      const query = request.query as Record<'fields' | 'filters' | 'limit_page_length', string>;
      const fieldNames = JSON.parse(query.fields) as string[];
      const filters = JSON.parse(query.filters) as Filter[];
      const data = (records[request.params.doctype] ?? [])
        .filter(record => filters.every(filter => matchesFilter(record, filter)))
        .slice(0, Number(query.limit_page_length ?? DEFAULT_PAGE_LENGTH) || undefined)
        .map(record => Object.fromEntries(fieldNames.map(name => [name, record[name] ?? null])));
      response.json({data});
    })
    .post('/resource/:doctype', (request, response) => {
      const {doctype} = request.params;
      const values = request.body as {supplier_name?: string};
      const serialNumber = String((records[doctype]?.length ?? 0) + 1).padStart(5, '0');
      const name = values.supplier_name ?? `ACC-PINV-${new Date().getFullYear()}-${serialNumber}`;
      if (records[doctype]?.some(record => record.name === name)) {
        response.status(409).json({exc_type: 'DuplicateEntryError'});
        return;
      }
      const data = prepareRecord(doctype, {...values, name});
      records[doctype]?.push(data);
      response.json({data});
    })
    .put('/resource/:doctype/:name', (request, response, next) => {
      const {doctype, name} = request.params;
      const values = request.body as {modified?: string};
      const record = records[doctype]?.find(candidate => candidate.name === name);
      if (!record) {
        return next();
      }
      if (record.docstatus !== 0 || (values.modified ?? record.modified) !== record.modified) {
        throw new ValidationError('Document has been modified after you have opened it');
      }
      response.json({data: Object.assign(record, prepareRecord(doctype, {...record, ...values}))});
    })
    .post(
      '/method/upload_file',
      multer({defParamCharset: 'utf8'}).single('file'),
      (request, response) => {
        const fields = request.body as Record<string, string>;
        const message = {
          name: randomUUID(),
          attached_to_doctype: fields.doctype,
          attached_to_name: fields.docname,
          is_private: Number(fields.is_private ?? 0),
          file_name: request.file?.originalname,
          file_size: request.file?.size,
        };
        records.File?.push(message);
        response.json({message});
      },
    );
}

const reportValidationError: ErrorRequestHandler = (error, _request, response, next) => {
  if (!(error instanceof ValidationError)) {
    return next(error);
  }
  const _server_messages = JSON.stringify([JSON.stringify({message: error.message})]);
  response.status(417).json({exc_type: 'ValidationError', _server_messages});
};

/** `GET /` shows the invoices and files that have arrived, without a login. */
export async function startErpnextPeer(preferredPort?: number): Promise<ErpnextPeer> {
  const oauth = createFrappeOauth();
  const records = createErpnextRecords();
  const router = Router()
    .get('/', (_request, response) => {
      const text = JSON.stringify([records['Purchase Invoice'], records.File].flat(), null, 2);
      response.send(renderPeerPage('ERPNext', html`<pre>${text}</pre>`));
    })
    .get('/api/method/frappe.ping', (_request, response) => void response.json({message: 'pong'}))
    .use(oauth.handler)
    .use('/api', (request, response, next) =>
      oauth.accessTokens.has(request.get('authorization')?.replace('Bearer ', '') ?? '')
        ? next()
        : void response.status(401).json({exc_type: 'AuthenticationError'}),
    )
    .use('/api', createResourceApi(records), reportValidationError);
  return {...(await startHttpPeer(router, preferredPort)), ...oauth, records};
}
