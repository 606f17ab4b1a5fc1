import { eventually, postgresUrl, TestServer } from "../../__tests__/support";
import { queryPostgres } from "../../__tests__/support/storage";
import { createChatCompany } from "./support";

const addedRows = 20_000;

// PostgreSQL keeps a prepared statement's plan until it next analyses the table.
(postgresUrl ? test : test.skip)("plans made on an empty database read no more as it fills", async () => {
  const server = await TestServer.start();
  const query = (statement: string) => queryPostgres(server.storage.env.DATABASE_URL, statement);
  try {
    await server.app.subjects.chat.stop();
    const tables = ["messages", "recipients", "notifications"];
    for (const table of tables) await query(`alter table ${table} set (autovacuum_enabled = false)`);
    const { ines, tom, channelId } = await createChatCompany(server);
    const [writer, reader] = [await ines.connect(), await tom.connect()];
    async function talk(rounds: number) {
      for (let round = 0; round < rounds; round++) {
        const { id } = await writer.send(channelId, `@Tom la mesa ${round}`);
        await reader.waitFor("message.updated", ({ message }) => message.id === id);
        await tom.put(`/channels/${channelId}/cursor`, { messageId: id });
        await tom.get("/channels");
      }
    }

    await talk(25);
    const numbers = `from generate_series(1, ${addedRows}) as n`;
    await query(`
      insert into messages (id, "channelId", "createdAt", "clientId", kind, internal, "sourceLang", body)
        select n, '${channelId}', n, n, 'text', 0, 'en', 'Old' ${numbers};
      insert into recipients select n, n, n, n, n, 1, 1, 0 ${numbers};
      insert into notifications ("userId", id, "orgId", kind, "channelId", details, "createdAt")
        select n, n, n, 'message.targeted', n, '{}', n ${numbers}`);
    await talk(3);

    // A connection reports what it read as it ends.
    await server.stop();
    await eventually(async () =>
      expect(await query("select pid from pg_stat_activity where datname = current_database()")).toHaveLength(
        1,
      ),
    );
    for (const table of tables) {
      const [{ rows }] = await query(`
        select seq_tup_read + (select sum(idx_tup_read) from pg_stat_user_indexes where relname = '${table}') as rows
        from pg_stat_user_tables where relname = '${table}'`);
      expect([table, Number(rows) < addedRows]).toEqual([table, true]);
    }
  } finally {
    await server.close();
  }
});
