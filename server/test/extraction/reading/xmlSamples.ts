export const CII_INVOICE = `<rsm:CrossIndustryInvoice xmlns:rsm="urn:rsm" xmlns="urn:ram">
  <rsm:ExchangedDocument>
    <ID>0042</ID><TypeCode>380</TypeCode>
    <IssueDateTime><DateTimeString format="102">20250314</DateTimeString></IssueDateTime>
  </rsm:ExchangedDocument>
  <rsm:SupplyChainTradeTransaction>
    <IncludedSupplyChainTradeLineItem>
      <SpecifiedTradeProduct><Name>Screws</Name></SpecifiedTradeProduct>
      <SpecifiedLineTradeAgreement><NetPriceProductTradePrice>
        <ChargeAmount>5.00</ChargeAmount><BasisQuantity>100</BasisQuantity>
      </NetPriceProductTradePrice></SpecifiedLineTradeAgreement>
      <SpecifiedLineTradeDelivery><BilledQuantity>200.0000</BilledQuantity></SpecifiedLineTradeDelivery>
      <SpecifiedLineTradeSettlement>
        <ApplicableTradeTax><RateApplicablePercent>19.00</RateApplicablePercent></ApplicableTradeTax>
        <SpecifiedTradeSettlementLineMonetarySummation>
          <LineTotalAmount>10</LineTotalAmount>
        </SpecifiedTradeSettlementLineMonetarySummation>
      </SpecifiedLineTradeSettlement>
    </IncludedSupplyChainTradeLineItem>
    <ApplicableHeaderTradeAgreement><SellerTradeParty>
      <Name>Muster GmbH</Name>
      <SpecifiedTaxRegistration><ID schemeID="FC">201/113/40209</ID></SpecifiedTaxRegistration>
      <SpecifiedTaxRegistration><ID schemeID="VA">DE123456789</ID></SpecifiedTaxRegistration>
    </SellerTradeParty></ApplicableHeaderTradeAgreement>
    <ApplicableHeaderTradeSettlement>
      <InvoiceCurrencyCode>EUR</InvoiceCurrencyCode>
      <SpecifiedTradeSettlementHeaderMonetarySummation>
        <TaxBasisTotalAmount>10.00</TaxBasisTotalAmount>
        <TaxTotalAmount currencyID="GBP">1.60</TaxTotalAmount>
        <TaxTotalAmount currencyID="EUR">1.90</TaxTotalAmount>
        <GrandTotalAmount>11.90</GrandTotalAmount>
      </SpecifiedTradeSettlementHeaderMonetarySummation>
    </ApplicableHeaderTradeSettlement>
  </rsm:SupplyChainTradeTransaction>
</rsm:CrossIndustryInvoice>`;

export const ZUGFERD_1_INVOICE = CII_INVOICE.replaceAll(
  'CrossIndustryInvoice',
  'CrossIndustryDocument',
)
  .replaceAll('rsm:ExchangedDocument', 'rsm:HeaderExchangedDocument')
  .replaceAll('rsm:SupplyChain', 'rsm:SpecifiedSupplyChain')
  .replace(/(Header|Line)Trade/g, 'SupplyChainTrade')
  .replace(/(Header|Line)Monetary/g, 'Monetary')
  .replaceAll('RateApplicable', 'Applicable');

const FATTURA_PA_BODY = `<FatturaElettronicaBody>
  <DatiGenerali><DatiGeneraliDocumento>
    <TipoDocumento>TD01</TipoDocumento><Divisa>EUR</Divisa><Data>2025-03-14</Data><Numero>7</Numero>
  </DatiGeneraliDocumento></DatiGenerali>
  <DatiBeniServizi>
    <DettaglioLinee>
      <Descrizione>Consulenza</Descrizione><PrezzoUnitario>30.00</PrezzoUnitario>
      <PrezzoTotale>30.00</PrezzoTotale><AliquotaIVA>22.00</AliquotaIVA>
    </DettaglioLinee>
    <DatiRiepilogo><ImponibileImporto>20.00</ImponibileImporto><Imposta>4.40</Imposta></DatiRiepilogo>
    <DatiRiepilogo><ImponibileImporto>10.00</ImponibileImporto><Imposta>2.20</Imposta></DatiRiepilogo>
  </DatiBeniServizi>
</FatturaElettronicaBody>`;

export function createFatturaPa(invoiceCount: number) {
  return `<p:FatturaElettronica xmlns:p="urn:fattura">
  <FatturaElettronicaHeader><CedentePrestatore><DatiAnagrafici>
    <IdFiscaleIVA><IdPaese>IT</IdPaese><IdCodice>01234567890</IdCodice></IdFiscaleIVA>
    <Anagrafica><Denominazione>Esempio SRL</Denominazione></Anagrafica>
  </DatiAnagrafici></CedentePrestatore></FatturaElettronicaHeader>
  ${FATTURA_PA_BODY.repeat(invoiceCount)}
</p:FatturaElettronica>`;
}
