import { sql, type CreateTableBuilder } from 'kysely';
import { belongsTo, required, type Migration } from './migration';

const createActivity: Migration = async ({ schema }, text) => {
  const activityTable = (name: string): CreateTableBuilder<string, 'siteId' | 'quarter'> =>
    schema
      .createTable(name)
      .addColumn('siteId', text, belongsTo('sites.id'))
      .addColumn('quarter', text, required)
      .addColumn('conversations', 'integer', required)
      .addColumn('messages', 'integer', required)
      .addColumn('agentReplies', 'integer', required)
      .addColumn('handovers', 'integer', required);
  await activityTable('activityTotals')
    .addColumn('openedQuarter', 'integer', required)
    .addPrimaryKeyConstraint('activityTotalsKey', ['siteId'])
    .execute();
  await activityTable('activityReadings')
    .addPrimaryKeyConstraint('activityReadingsKey', ['siteId', 'quarter'])
    .execute();
};

const countPastActivity: Migration = async (db) => {
  await sql`
    create temporary table past_activity as
    select
      site_id,
      substr(messages.created_at, 1, 14) || case
        when substr(messages.created_at, 15, 2) < '15' then '00'
        when substr(messages.created_at, 15, 2) < '30' then '15'
        when substr(messages.created_at, 15, 2) < '45' then '30'
        else '45'
      end as quarter,
      count(*) filter (where seq = 1) as conversations,
      count(*) filter (where sender <> 'system') as messages,
      count(*) filter (where sender = 'agent') as agent_replies,
      count(*) filter (where state_change like '%"to":"needs_human"%') as handovers
    from messages join conversations on conversations.id = conversation_id
    group by 1, 2
  `.execute(db);
  await sql`
    insert into activity_totals
    select site_id, max(quarter),
      sum(conversations), sum(messages), sum(agent_replies), sum(handovers), 0
    from past_activity group by site_id
  `.execute(db);
  await sql`
    insert into activity_readings
    select site_id, quarter,
      sum(conversations) over so_far - conversations,
      sum(messages) over so_far - messages,
      sum(agent_replies) over so_far - agent_replies,
      sum(handovers) over so_far - handovers
    from past_activity window so_far as (partition by site_id order by quarter)
  `.execute(db);
  await db.schema.dropTable('pastActivity').execute();
};

const createHitCounts: Migration = ({ schema }, text) =>
  schema
    .createTable('hitCounts')
    .addColumn('siteId', text, belongsTo('sites.id'))
    .addColumn('date', text, required)
    .addColumn('kind', text, required)
    .addColumn('name', text, required)
    .addColumn('count', 'integer', required)
    .addPrimaryKeyConstraint('hitCountsKey', ['siteId', 'date', 'kind', 'name'])
    .execute();

const addChosenLocale: Migration = ({ schema }, text) =>
  schema.alterTable('users').addColumn('chosenLocale', text).execute();

export const stats: Migration = async (db, text) => {
  for (const step of [createActivity, countPastActivity, createHitCounts, addChosenLocale]) {
    await step(db, text);
  }
};
