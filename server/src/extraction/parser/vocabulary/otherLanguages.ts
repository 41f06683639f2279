import type {Vocabulary} from './concepts.ts';

/** Only the totals and headings of Nordic, Portuguese, Polish, Czech, Malay and CJK receipts. */
export const OTHER_LANGUAGES: Vocabulary = {
  terms: {
    total: `totalt, summa, i alt, yhteensä, razem, celkem, jumlah, összesen, toplam, 合计, 合計, 总计, 總計,
      합계`,
    grandTotal: `jumlah besar, valor total, suma PLN`,
    amountDue: `att betala, at betale, å betale, do zapłaty, k úhradě, 应付, 应收`,
    subtotal: `delsumma, 小计, 小計`,
    net: `veroton, DPP`,
    tax: `moms, MVA, ALV, PTU, DPH, KDV, PPN, PB, pajak, cukai, 消費税, 税额, 부가세`,
    including: `varav, heraf, herav, termasuk`,
    cash: `kontant, kontanter, käteinen, gotówka, dinheiro, numerário, tunai, 现金, 現金, お預り`,
    card: `kort, kontokort, bankkort, dankort, kortti, karta, cartão, multibanco`,
    paid: `betalt, mottaget, bayar, bayaran`,
    change: `växel, tillbaka, reszta, troco, baki, kembali, kembalian, 找零, お釣り`,
    tip: `dricks, gorjeta`,
    discount: `desconto, diskaun, diskon`,
    rounding: `öresavrundning, avrundning, afrunding, pembulatan`,
    date: `dato, tarikh, tanggal, 日期`,
    dueDate: `förfallodatum, forfallsdato, forfaldsdato, eräpäivä, termin płatności`,
    invoice: `faktura, fatura, lasku, invois, 发票, 請求書`,
    receipt: `kvitto, kvittering, kuitti, paragon, paragon fiskalny, resit, struk, 收据, 領収書, 領収証,
      salgskvittering, kassakvitto, kassebon`,
    greeting: `tack, välkommen, takk, kiitos, obrigado, dziękujemy, terima kasih, selamat datang`,
    businessType: `restoran, restaurang, kedai, perniagaan, syarikat, pasaraya, farmasi, toko`,
    street: `jalan, jln, jl, lorong, taman, persiaran, bandar, rua, ul`,
  },
  months: `janeiro, fevereiro, março mac maret, , maj maio, junho, julho, augusti ogos agustus,
    setembro, outubro, novembro, dezembro disember desember`,
};
