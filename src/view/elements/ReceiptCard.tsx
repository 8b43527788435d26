import { Fragment, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { DetailRow, Divider, ResultCard, Text, type ResultStatus } from '../../design-system';

export interface ReceiptRow {
  label: string;
  /** A row without a value is left out. */
  value: string | null | undefined;
}

/** Translated and formatted text. A receipt leaves the phone, so it never holds net or balance. */
export interface Receipt {
  status: ResultStatus;
  title: string;
  amount: string;
  caption: string;
  sections: ReceiptRow[][];
  /** Small print under the sections, for an identifier that is too long for a row. */
  footnote?: string | null;
}

function getFilledSections({ sections }: Receipt): { label: string; value: string }[][] {
  return sections
    .map(rows => rows.flatMap(({ label, value }) => (value ? [{ label, value }] : [])))
    .filter(rows => rows.length > 0);
}

export function formatReceiptText(receipt: Receipt): string {
  const heading = [receipt.title, receipt.amount, receipt.caption];
  const sections = getFilledSections(receipt).map(rows =>
    rows.map(({ label, value }) => `${label}: ${value}`),
  );
  const paragraphs = [heading, ...sections].map(lines => lines.join('\n'));
  return [...paragraphs, receipt.footnote, 'Tilim'].filter(Boolean).join('\n\n');
}

interface ReceiptCardProps {
  receipt: Receipt;
  /** The view that `ShareReceiptButton` captures. */
  ref?: Ref<View>;
}

export function ReceiptCard({ receipt, ref }: ReceiptCardProps): ReactElement {
  const { status, title, amount, caption, footnote } = receipt;
  return (
    <View ref={ref} collapsable={false}>
      <ResultCard status={status} title={title} amount={amount} caption={caption}>
        {getFilledSections(receipt).map((rows, sectionIndex) => (
          <Fragment key={sectionIndex}>
            {sectionIndex > 0 && <Divider isDashed />}
            {rows.map(row => (
              <DetailRow key={row.label} {...row} />
            ))}
          </Fragment>
        ))}
        {footnote ? (
          <>
            <Divider isDashed />
            <Text variant="secondary" color="textSecondary" align="center" selectable>
              {footnote}
            </Text>
          </>
        ) : null}
      </ResultCard>
    </View>
  );
}
