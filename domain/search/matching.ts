import { foldText, matchesTerms } from '../text/search';

/** The text fields that search reads. A row has only those of its own table. */
export type SearchableRow = {
  title?: string;
  description?: string | null;
  closing_note?: string | null;
  location?: string | null;
  note?: string | null;
  reason?: string | null;
  unit?: string | null;
  amount?: number | null;
  body?: string;
  other_versions?: readonly string[];
  checklist?: readonly { title: string }[];
};

// Rows are immutable, so a row's folded text is valid for as long as the row is reachable.
const foldedTexts = new WeakMap<SearchableRow, string>();

/** The searchable text of `row`, apart from its title. */
export function getDetailText(row: SearchableRow): string {
  const stepTitles = row.checklist?.map((step) => step.title) ?? [];
  const texts = [
    row.description,
    row.closing_note,
    row.location,
    row.note,
    row.reason,
    row.body,
    ...(row.other_versions ?? []),
    ...stepTitles,
  ];
  return texts.filter(Boolean).join(' · ');
}

/** The amount as people type it and as locales show it: "1200.50 1,200.50 1200,50 1.200,50". */
function getAmountText({ amount }: SearchableRow): string {
  if (typeof amount !== 'number') return '';
  const plain = Number.isInteger(amount) ? String(amount) : amount.toFixed(2);
  const withPoint = `${plain} ${plain.replace(/\B(?=(?:\d{3})+\b)/g, ',')}`;
  return `${withPoint} ${withPoint.replace(/[.,]/g, (sign) => (sign === '.' ? ',' : '.'))}`;
}

/** Computed once for each row. */
export function getFoldedText(row: SearchableRow): string {
  const cachedText = foldedTexts.get(row);
  if (cachedText !== undefined) return cachedText;

  const text = foldText(
    `${row.title ?? ''} ${getDetailText(row)} ${getAmountText(row)} ${row.unit ?? ''}`,
  );
  foldedTexts.set(row, text);
  return text;
}

/** Whether every term occurs in some text field of `row`. */
export function matchesRow(row: SearchableRow, terms: readonly string[]): boolean {
  return terms.length === 0 || matchesTerms(getFoldedText(row), terms);
}
