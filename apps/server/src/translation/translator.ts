import { isRefusal, LIMITS, type Message } from '@live-chat/protocol';
import type { Context } from '../context';
import { messageOf } from '../conversations/rows';
import type { ConversationWriter } from '../conversations/writer';
import { languageCorrection, translationOutcome } from './changes';
import { detectLanguage } from './detect-language';
import { FairQueue } from './fair-queue';
import { ReaderLocales } from './reader-locales';
import { translate } from './translate';
import { proseOf } from './verbatim';

const QUEUE_LIMITS = { running: 3, waitingPerSite: 200, waitingPerConversation: 50 };

/** Who reads a conversation: its site's team, and a visitor who speaks this language. */
interface Audience {
  siteId: string;
  language: string;
}

/**
 * Gives each message a translation for each of its readers. What waits is held in memory only:
 * whatever a restart drops is found again when someone reads the conversation.
 */
export class Translator {
  private readonly readers: ReaderLocales;
  private readonly queue = new FairQueue(QUEUE_LIMITS);
  private readonly queued = new Set<string>();
  private readonly inProgress = new Set<Promise<void>>();
  private readonly stopping = new AbortController();

  constructor(
    private readonly context: Context,
    private readonly writer: ConversationWriter,
  ) {
    this.readers = new ReaderLocales(context);
  }

  written(message: Message, audience: Audience): void {
    void this.track(async () => {
      const { sender, text, sourceLang } = message;
      // The agent knows what language it wrote in.
      const language = sender === 'agent' ? sourceLang : detectLanguage(text, sourceLang);
      const line =
        language === sourceLang
          ? message
          : await this.writer.write(languageCorrection(message, language));
      this.request(line, audience, await this.readers.of(audience.siteId));
    });
  }

  /** Makes up what one page lacks: after a restart, an outage or a change of language. */
  read(conversationId: string, before: number | undefined): void {
    void this.track(async () => {
      const { db } = this.context;
      const audience = await db
        .selectFrom('visitors')
        .innerJoin('conversations', 'conversations.id', 'visitors.id')
        .select(['visitors.siteId', 'language', 'lastSeq'])
        .where('visitors.id', '=', conversationId)
        .executeTakeFirst();
      if (!audience) return;
      const team = await this.readers.of(audience.siteId);
      const end = before ?? audience.lastSeq + 1;
      let query = db
        .selectFrom('messages')
        .selectAll()
        .where('conversationId', '=', conversationId)
        .where((eb) => eb.between('seq', end - LIMITS.defaultPageSize, end - 1))
        .orderBy('seq', 'desc');
      if (team.every((locale) => locale === audience.language)) {
        query = query.where('sourceLang', '!=', audience.language);
      }
      for (const row of await query.execute()) this.request(messageOf(row), audience, team);
    });
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    await Promise.all(this.inProgress);
  }

  private request(
    message: Message,
    { siteId, language: visitors }: Audience,
    team: string[],
  ): void {
    const { id, conversationId, sender, sourceLang, translations, text } = message;
    const wanted = new Set(sender === 'visitor' ? team : [visitors, ...team]);
    wanted.delete(sourceLang);
    if (wanted.size === 0 || proseOf(text) === '') return;

    const otherSide = sender === 'member' ? visitors : team[0];
    for (const language of wanted) {
      const key = `${id}:${sourceLang}:${language}`;
      if (typeof translations[language] === 'string' || this.queued.has(key)) continue;
      const store = async (result: string | null): Promise<void> => {
        if (result === translations[language]) return;
        const outcome = { language, text: result, isForOtherSide: language === otherSide };
        await this.writer.write(translationOutcome(message, outcome));
      };
      const work = async (): Promise<void> => {
        const phrase = { text, from: sourceLang, to: language };
        await store(await translate(this.context, phrase, this.stopping.signal));
      };
      const run = (): Promise<void> => this.track(work).finally(() => this.queued.delete(key));
      if (this.queue.add({ siteId, conversationId, run })) this.queued.add(key);
      else void this.track(() => store(null));
    }
  }

  /** Starts nothing after `stop`, and never rejects. */
  private track(work: () => Promise<void>): Promise<void> {
    const { signal } = this.stopping;
    if (signal.aborted) return Promise.resolve();
    const done = work()
      .catch((err: unknown) => {
        if (signal.aborted || isRefusal(err)) return;
        this.context.log.error({ err }, 'A message could not be translated');
      })
      .finally(() => this.inProgress.delete(done));
    this.inProgress.add(done);
    return done;
  }
}
