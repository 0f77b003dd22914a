import type { Field, Header } from './header';
import type { Cell, Row } from './tables';

/** A row whose cells are known by their meaning. */
export class FileRow {
  readonly line: number;
  readonly cells: Cell[];

  constructor(
    { line, cells }: Row,
    private readonly header: Header,
  ) {
    this.line = line;
    this.cells = cells;
  }

  /** The name of the field's column, if the file has one. */
  label(field: Field): string | undefined {
    return this.header.labels[this.position(field)];
  }

  cell(field: Field): Cell {
    return this.cells[this.position(field)] ?? '';
  }

  text(field: Field): string {
    return String(this.cell(field));
  }

  /** The filled cells of every column that fits the field. */
  texts(field: Field): string[] {
    const positions = this.header.columns.get(field) ?? [];
    return positions.map((position) => String(this.cells[position] ?? '')).filter(Boolean);
  }

  private position(field: Field): number {
    return this.header.columns.get(field)?.[0] ?? -1;
  }
}
