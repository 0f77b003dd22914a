const END_SLACK_PX = 24;
const NEAR_START_PX = 300;

export interface ReadingPlace {
  isAtEnd: boolean;
  isNearStart: boolean;
  lastSeqInView: number;
}

/**
 * Keeps the reader's place while rows come and grow: at the end if they were there, and otherwise
 * on the row that they were reading. Rows carry `data-seq`.
 */
export class ScrollAnchor {
  #isAtEnd = true;
  #scrollTop = 0;
  #reading: { row: HTMLElement; offsetTop: number } | undefined;
  readonly #resizes = new ResizeObserver(() => this.restore());

  constructor(
    private readonly scroller: HTMLElement,
    private readonly onMove: (place: ReadingPlace) => void,
  ) {
    for (const box of [scroller, ...scroller.children]) this.#resizes.observe(box);
    scroller.addEventListener('scroll', () => this.restore());
  }

  stop(): void {
    this.#resizes.disconnect();
  }

  jumpToEnd(): void {
    this.#isAtEnd = true;
    this.scroller.scrollTop = this.scroller.scrollHeight;
    this.restore();
  }

  restore(): void {
    const { scroller } = this;
    const isNearEnd = (): boolean =>
      scroller.scrollHeight - scroller.clientHeight - scroller.scrollTop < END_SLACK_PX;
    // Only a move upwards leaves the end: new rows push it away without the reader's doing.
    const hasMovedUp = scroller.scrollTop < this.#scrollTop;
    const hasMoved = scroller.scrollTop !== this.#scrollTop;
    if (hasMovedUp && !isNearEnd()) this.#isAtEnd = false;

    const shift = this.#reading?.row.isConnected
      ? this.#reading.row.offsetTop - this.#reading.offsetTop
      : 0;
    if (this.#isAtEnd && !(hasMoved && isNearEnd())) scroller.scrollTop = scroller.scrollHeight;
    else if (shift !== 0) scroller.scrollTop += shift;

    this.#isAtEnd = isNearEnd();
    this.#remember();
  }

  #remember(): void {
    const { scrollTop, clientHeight } = this.scroller;
    const inView = [...this.scroller.querySelectorAll<HTMLElement>('[data-seq]')].filter(
      ({ offsetTop, offsetHeight }) =>
        offsetTop + offsetHeight > scrollTop && offsetTop < scrollTop + clientHeight,
    );
    // The first row may lose its author's name when history arrives, so hold on to the second.
    const row = inView[1] ?? inView[0];
    this.#scrollTop = scrollTop;
    this.#reading = row && { row, offsetTop: row.offsetTop };
    this.onMove({
      isAtEnd: this.#isAtEnd,
      isNearStart: scrollTop < NEAR_START_PX,
      lastSeqInView: Number(inView.at(-1)?.dataset.seq ?? 0),
    });
  }
}
