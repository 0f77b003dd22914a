/** How far we have read in each conversation, kept until the server shows that it knows. */
export class ReadMarks {
  private readonly unconfirmed = new Map<string, number>();

  constructor(private readonly signal: (conversationId: string, seq: number) => void) {}

  advance(conversationId: string, seq: number): void {
    if (seq <= (this.unconfirmed.get(conversationId) ?? 0)) return;
    this.unconfirmed.set(conversationId, seq);
    this.signal(conversationId, seq);
  }

  confirm(conversationId: string, seq: number): void {
    if (seq >= (this.unconfirmed.get(conversationId) ?? 0)) this.unconfirmed.delete(conversationId);
  }

  resend(): void {
    for (const [conversationId, seq] of this.unconfirmed) this.signal(conversationId, seq);
  }
}
