import {type ReactElement, type ReactNode, useState} from 'react';
import type {ExtractedFieldName} from '../../../../../server/src/domain/documentFields';
import {AMOUNT_FIELD_NAMES} from '../../../../../server/src/domain/documentState';
import {CardGroup, SectionHeader, SwitchRow} from '../../../../components';
import {FieldRow} from '../fields/FieldRow';

import type {DocumentEditor} from '../useDocumentEditor';
import {hasTotalsFlag, TotalsMessage} from './TotalsMessage';

const DETAIL_FIELDS = [
  'vendorName',
  'invoiceDate',
  'currency',
  'invoiceNumber',
  'vendorTaxId',
] as const;
const PAYMENT_FIELDS = ['dueDate', 'paymentIban', 'paymentReference'] as const;

interface FieldSectionProps {
  editor: DocumentEditor;
  title: string;
  fieldNames: readonly ExtractedFieldName[];
  leadingRows?: ReactNode;
  trailingRows?: ReactNode;
}

function FieldSection({
  editor,
  title,
  fieldNames,
  leadingRows,
  trailingRows,
}: FieldSectionProps): ReactElement {
  const flagCount = editor.preview.flaggedFields.filter(name => fieldNames.includes(name)).length;
  return (
    <>
      <SectionHeader
        title={title}
        detail={flagCount > 0 ? `${flagCount} to check` : undefined}
        detailColor="warningText"
      />
      <CardGroup>
        {leadingRows}
        {fieldNames.map(fieldName => (
          <FieldRow key={fieldName} editor={editor} fieldName={fieldName} />
        ))}
        {trailingRows}
      </CardGroup>
    </>
  );
}

/** Amounts, details and payment. Those that had flags when the document opened come first. */
export function FieldSections({editor}: {editor: DocumentEditor}): ReactElement {
  const {document, preview, values} = editor;
  const [initialFlags] = useState(document.flaggedFields);
  const totalsMessage = <TotalsMessage editor={editor} />;
  const sections: Array<Omit<FieldSectionProps, 'editor'>> = [
    {
      title: 'Amounts',
      fieldNames: AMOUNT_FIELD_NAMES,
      leadingRows: hasTotalsFlag(document) && totalsMessage,
      // A mismatch that typing causes is explained below the inputs, so that they do not move.
      trailingRows: !hasTotalsFlag(document) && hasTotalsFlag(preview) && totalsMessage,
    },
    {title: 'Details', fieldNames: DETAIL_FIELDS},
    {
      title: 'Payment',
      fieldNames: PAYMENT_FIELDS,
      leadingRows: [
        <SwitchRow
          key="isPaid"
          title="Paid"
          value={values.isPaid}
          isDisabled={!document.permissions.canEdit}
          onValueChange={isPaid => editor.setValues({isPaid})}
        />,
        values.isPaid && <FieldRow key="paidAt" editor={editor} fieldName="paidAt" />,
      ],
    },
  ];
  const flaggedSections = sections.filter(({fieldNames}) =>
    fieldNames.some(name => initialFlags.includes(name)),
  );
  return (
    <>
      {[...new Set([...flaggedSections, ...sections])].map(section => (
        <FieldSection key={section.title} editor={editor} {...section} />
      ))}
    </>
  );
}
