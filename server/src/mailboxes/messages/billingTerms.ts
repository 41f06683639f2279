// English, German, French, Spanish, Portuguese, Italian, Dutch, Nordic and Polish terms.
const INVOICE_TERMS =
  /invoice|receipt|credit.?note|(?<![a-z])(your bill|inv[-_ ]?\d)|(?<!(entgelt|gehalts|lohn)ab)rechnung|quittung|gutschrift|beleg(?!t|ung|schaft)|facture|votre reçu|factura|fatura|recibo|fattura|ricevuta|factuur|faktura|kvittering|kvitto/iu;

const PURCHASE_TERMS =
  /\b(orders?|payments?|purchases?|billing|bill|subscription|renewal|booking|tickets?|trip|ride|paid)\b|bestellung|zahlung|buchung|commande|paiement|reçu|pedido|pago|pagamento|ordine|bestelling|betaling/iu;

const AUTOMATED_SENDER =
  /^(no[-_.]?reply|do[-_.]?not[-_.]?reply|billing|receipts?|invoices?|orders?|payments?|accounts?|service|auto-confirm)\b/i;

const TOTAL_LABEL =
  /\b(total[ea]?|totaal|amount (paid|due|charged)|you paid|charged|summe|betrag|gesamt\w*|rechnungsbetrag|montant|importe|totalt|razem)\b/i;

const AMOUNT = /\d[.,]\d{2}(?!\d)|[\p{Sc}]\s?\d|\d\s?\p{Sc}/u;

/** Returns true when a subject or file name calls itself an invoice or a receipt. */
export function mentionsInvoice(text: string): boolean {
  return INVOICE_TERMS.test(text);
}

/** Decides from the envelope alone whether the body is worth downloading. */
export function mayHaveReceiptBody(subject: string, senderAddress: string): boolean {
  // A reply is a conversation, also when it quotes a receipt.
  const isReply = /^\s*(re|aw|sv|antw|res|rif)\s*:/i.test(subject);
  return (
    !isReply &&
    (mentionsInvoice(subject) ||
      PURCHASE_TERMS.test(subject) ||
      AUTOMATED_SENDER.test(senderAddress))
  );
}

/** Returns true when a short row labels a total, and that row or the next has an amount. */
export function hasTotalRow(rows: string[][]): boolean {
  const lines = rows.map(cells => cells.join(' '));
  return lines.some(
    (line, index) =>
      // A sentence that mentions a total has more words than a receipt's total row.
      line.split(' ').length <= 8 &&
      TOTAL_LABEL.test(line) &&
      (AMOUNT.test(line) || AMOUNT.test(lines[index + 1] ?? '')),
  );
}
