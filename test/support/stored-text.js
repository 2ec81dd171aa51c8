import {sql} from 'drizzle-orm';

// Every row of every table, the job queue's too, and the log, as one text.
export async function storedText({ctx, logLines}) {
  const {rows} = await ctx.db.execute(sql`
    select query_to_xml(format('table %I.%I', schemaname, tablename), false, true, '')::text as text
    from pg_tables where schemaname in ('public', 'graphile_worker')`);
  return [...rows.map(({text}) => text), ...logLines].join('\n');
}
