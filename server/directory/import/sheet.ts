import { importLimits, type ImportProblem } from "@business-messaging/contract";
import iconv from "iconv-lite";
import Papa from "papaparse";
import { Refusal } from "../../platform/refusal";
import { columnNamed, type ColumnName } from "./columns";

export interface SheetRow {
  line: number;
  /** A column that the file, or this row, lacks is left out. */
  cells: Partial<Record<ColumnName, string>>;
}

export interface Sheet {
  rows: SheetRow[];
  ignoredColumns: string[];
  problems: ImportProblem[];
}

interface Header {
  delimiter: string;
  rowIndex: number;
  headings: string[];
  columns: (ColumnName | undefined)[];
}

const delimiters = [",", ";", "\t", "|"];
/** How far down a header is looked for, under titles and notes. */
const headerSearch = { rows: 30, characters: 64_000 };
/** A spreadsheet may save empty rows down to its last one. */
const spreadsheetRows = 2 ** 20;
/** The first bytes of a ZIP (xlsx, ods, numbers) and of an old Excel file. */
const workbookSignatures = ["504b0304", "d0cf11e0"];
/** Excel's "CSV UTF-8" and "Unicode Text" say what they are. Its other formats do not. */
const byteOrderMarks = [
  ["efbbbf", "utf-8"],
  ["fffe", "utf-16le"],
  ["feff", "utf-16be"],
] as const;

const lineBreaksIn = (text: string): number => (text.includes("\n") ? text.split("\n").length - 1 : 0);

function decode(file: Buffer, chosenEncoding: string): string {
  const start = file.toString("hex", 0, 4);
  if (workbookSignatures.includes(start)) throw new Refusal("import_workbook");
  const encoding = byteOrderMarks.find(([mark]) => start.startsWith(mark))?.[1] ?? chosenEncoding;
  const text = iconv.decode(file, encoding).replace(/\r\n?/g, "\n");
  const garbledAt = text.search(/[\0\ufffd]/);
  if (garbledAt < 0) return text;
  const line = lineBreaksIn(text.slice(0, garbledAt)) + 1;
  throw new Refusal("import_wrong_encoding", { line, encoding: encoding.toUpperCase() });
}

/** The row and the delimiter that give the most known columns, the e-mail address among them. */
function findHeader(text: string): Header {
  const start = text.slice(0, headerSearch.characters);
  const knownIn = ({ columns }: Header): number => columns.filter(Boolean).length;
  const [header] = delimiters
    .flatMap((delimiter) =>
      Papa.parse<string[]>(start, { delimiter, newline: "\n", preview: headerSearch.rows }).data.map(
        (headings, rowIndex) => ({ delimiter, rowIndex, headings, columns: headings.map(columnNamed) }),
      ),
    )
    .filter(({ columns }) => columns.includes("email"))
    .sort((one, other) => knownIn(other) - knownIn(one));
  if (!header) throw new Refusal("import_no_header");
  return header;
}

function refuseRepeatedColumn({ columns, headings }: Header, line: number): void {
  for (const [index, column] of columns.entries()) {
    const first = column ? columns.indexOf(column) : index;
    if (first < index)
      throw new Refusal("import_column_repeated", { line, first: headings[first], second: headings[index] });
  }
}

/** Spreadsheets and web pages leave invisible characters in copied text. */
const clean = (cell: string): string =>
  cell
    .replace(/[\u00ad\u200b\u2060\ufeff]/g, "")
    .normalize()
    .trim();

export function readSheet(file: Buffer, encoding: string): Sheet {
  const text = decode(file, encoding);
  const header = findHeader(text);
  const { delimiter, columns, headings } = header;
  const rows: SheetRow[] = [];
  const problems: ImportProblem[] = [];
  let rowIndex = -1;
  let nextLine = 1;

  function readRow(values: string[], hasBrokenQuotes: boolean, line: number): void {
    if (hasBrokenQuotes) return void problems.push({ code: "import_broken_quotes", line });
    if (values.slice(columns.length).some(Boolean))
      return void problems.push({ code: "import_extra_cells", line, value: delimiter });
    const cells: SheetRow["cells"] = {};
    for (const [index, value] of values.entries()) {
      const column = columns[index];
      if (column) cells[column] = value;
    }
    const repeatsHeader = cells.email && !cells.email.includes("@") && columnNamed(cells.email) === "email";
    if (!repeatsHeader) rows.push({ line, cells });
  }

  Papa.parse<string[]>(text.trimEnd(), {
    delimiter,
    newline: "\n",
    // The fast mode splits the whole file before the first row is seen.
    fastMode: false,
    step({ data, errors }) {
      const line = nextLine;
      nextLine += data.reduce((count, cell) => count + lineBreaksIn(cell), 1);
      if (++rowIndex === header.rowIndex) refuseRepeatedColumn(header, line);
      if (rowIndex <= header.rowIndex) return;
      if (data.some((cell) => cell.trim())) readRow(data.map(clean), errors.length > 0, line);
      if (rows.length + problems.length > importLimits.rows || rowIndex > spreadsheetRows)
        throw new Refusal("import_too_many_rows", { max: importLimits.rows });
    },
  });
  if (rows.length + problems.length === 0) throw new Refusal("import_no_rows");
  const ignoredColumns = headings.filter((heading, index) => !columns[index] && heading.trim());
  return { rows, ignoredColumns, problems };
}
